import {parseFieldValue} from '@contract/field-values';
import {defineMessages} from '@i18n/define_messages';
import {formatFieldValue} from '@utils/format';

import type {RulesConfiguration} from '@client/rest/rules';
import type {AdminDocumentType, FieldDefinition} from '@typings/api';
import type {IntlShape} from 'react-intl';

type Condition = AdminDocumentType['rules'][number]['conditions'][number];

const conditionMessages = defineMessages({
    eq: {id: 'rules.condition.eq', defaultMessage: '{label} is “{value}”'},
    contains: {id: 'rules.condition.contains', defaultMessage: '{label} contains “{value}”'},
    gt: {id: 'rules.condition.gt', defaultMessage: '{label} is {dataType, select, number {more than} other {after}} {value}'},
    lt: {id: 'rules.condition.lt', defaultMessage: '{label} is {dataType, select, number {less than} other {before}} {value}'},
});

const messages = defineMessages({
    conditional: {id: 'rules.filing.conditional', defaultMessage: 'If {conditions}, the document goes to “{folderName}”.'},
    otherwise: {id: 'rules.filing.otherwise', defaultMessage: 'Otherwise it goes to “{folderName}”.'},
    always: {id: 'rules.filing.always', defaultMessage: 'Every document goes to “{folderName}”.'},
    stage: {id: 'rules.stage', defaultMessage: '{name}: someone with the role “{roleName}” decides within {dueHours, plural, one {# hour} other {# hours}}.'},
    forward: {id: 'rules.stage.forward', defaultMessage: 'It can also be forwarded to {stageNames}.'},
    nextStage: {id: 'rules.stage.next', defaultMessage: 'Approval sends it to {stageName}.'},
    finalStage: {id: 'rules.stage.final', defaultMessage: 'This approval is final.'},
    stageName: {id: 'rules.stage.name', defaultMessage: '“{name}”'},
    noWorkflow: {id: 'rules.no_workflow', defaultMessage: 'No approval is needed. The document is archived at once.'},
});

function describeCondition(intl: IntlShape, {field: key, op, value}: Condition, fields: FieldDefinition[]) {
    const field = fields.find((candidate) => candidate.key === key);
    const operand = field && op !== 'contains' ? parseFieldValue(field, value) : undefined;
    return intl.formatMessage(conditionMessages[op], {
        label: field?.label ?? key,
        dataType: field?.dataType ?? 'text',
        value: field && operand && 'value' in operand ? formatFieldValue(intl, field.dataType, operand.value) : value,
    });
}

/** Returns one sentence per folder rule, in the order in which the server tries them, then the default folder. */
export function describeFiling(intl: IntlShape, documentType: AdminDocumentType, configuration: RulesConfiguration) {
    const {rules, fields, defaultFolderId} = documentType;

    return [...rules, {conditions: [], targetFolderId: defaultFolderId}].map((rule, index) => {
        const folderName = configuration.folderNamesById[rule.targetFolderId];
        if (rule.conditions.length === 0) {
            return intl.formatMessage(index === 0 ? messages.always : messages.otherwise, {folderName});
        }
        const conditions = intl.formatList(rule.conditions.map((item) => describeCondition(intl, item, fields)));
        return intl.formatMessage(messages.conditional, {conditions, folderName});
    });
}

/** Returns one paragraph per stage. */
export function describeWorkflow(intl: IntlShape, {stages}: AdminDocumentType, configuration: RulesConfiguration) {
    if (stages.length === 0) {
        return [intl.formatMessage(messages.noWorkflow)];
    }
    const quotedNames = stages.map(({name}) => intl.formatMessage(messages.stageName, {name}));

    return stages.map(({name, assigneeRole, dueHours, nextStageIndexes}, index) => {
        const nextNames = nextStageIndexes.flatMap((nextIndex) => quotedNames[nextIndex] ?? []);
        const isFinal = index === stages.length - 1;
        const forwardOnlyNames = isFinal ? nextNames : nextNames.slice(1);
        const sentences = [
            intl.formatMessage(messages.stage, {name, dueHours, roleName: configuration.roleNamesByKey[assigneeRole]}),
            intl.formatMessage(isFinal ? messages.finalStage : messages.nextStage, {stageName: nextNames[0]}),
        ];
        if (forwardOnlyNames.length > 0) {
            const stageNames = intl.formatList(forwardOnlyNames, {type: 'disjunction'});
            sentences.push(intl.formatMessage(messages.forward, {stageNames}));
        }
        return sentences.join(' ');
    });
}
