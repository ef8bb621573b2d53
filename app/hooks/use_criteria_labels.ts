import {useIntl, type IntlShape} from 'react-intl';

import {useGetDepartmentsQuery} from '@client/rest/search';
import {defineMessages} from '@i18n/define_messages';
import {criterionMessages} from '@i18n/search_messages';
import {statusMessages} from '@i18n/status_messages';
import {formatCalendarDate} from '@utils/format';

import {useAppSelector} from './store';

import type {SearchCriteria} from '@typings/api';

type CriterionName = keyof typeof criterionMessages;

const messages = defineMessages({
    from: {id: 'search.dates.from_date', defaultMessage: 'From {date}'},
    to: {id: 'search.dates.to_date', defaultMessage: 'Until {date}'},
    contractNumber: {id: 'search.contract_number.value', defaultMessage: 'Contract {contractNumber}'},
    noCriteria: {id: 'filters.no_criteria', defaultMessage: 'All documents'},
});

function formatDateRange(intl: IntlShape, {from, to}: SearchCriteria) {
    if (from && to) {
        return [...new Set([from, to])].map((date) => formatCalendarDate(intl, date)).join(' – ');
    }
    const date = from ?? to;
    return date && intl.formatMessage(from ? messages.from : messages.to, {date: formatCalendarDate(intl, date)});
}

/** Returns the text of each criterion that is set. */
export function useCriteriaLabels(criteria: SearchCriteria): Record<CriterionName, string | undefined> {
    const intl = useIntl();
    const {types = [], statuses = [], departmentIds = [], contractNumber, overdueOnly} = criteria;
    const documentTypes = useAppSelector((state) => state.offline.documentTypes?.items);
    const departments = useGetDepartmentsQuery(undefined, {skip: departmentIds.length === 0}).data?.items;

    /** Falls back to a count while a name is not loaded. */
    function formatNames(criterionName: CriterionName, names: (string | undefined)[]) {
        const countText = `${intl.formatMessage(criterionMessages[criterionName])}: ${names.length}`;
        return names.includes(undefined) ? countText : names.join(', ') || undefined;
    }

    const departmentNames = departmentIds.map((id) => departments?.find((department) => department.id === id)?.name);
    return {
        types: formatNames('types', types.map((key) => documentTypes?.find((type) => type.key === key)?.name)),
        statuses: formatNames('statuses', statuses.map((status) => intl.formatMessage(statusMessages[status]))),
        dates: formatDateRange(intl, criteria),
        departmentIds: formatNames('departmentIds', departmentNames),
        contractNumber: contractNumber ? intl.formatMessage(messages.contractNumber, {contractNumber}) : undefined,
        overdueOnly: overdueOnly ? intl.formatMessage(criterionMessages.overdueOnly) : undefined,
    };
}

/** Returns the query and the other criteria as one line. */
export function useCriteriaSummary(criteria: SearchCriteria) {
    const intl = useIntl();
    const labels = [criteria.query, ...Object.values(useCriteriaLabels(criteria))];
    return labels.filter(Boolean).join(' · ') || intl.formatMessage(messages.noCriteria);
}
