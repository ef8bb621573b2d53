import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfYear} from 'date-fns/startOfYear';
import {useState} from 'react';
import {useIntl, type IntlShape} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {parseDate} from '@contract/value-parsers';
import {defineMessages} from '@i18n/define_messages';
import {formatFieldProblem} from '@i18n/field_problem_messages';
import {formatFieldInput} from '@utils/field_input';
import {toCalendarDate} from '@utils/format';

import {Button} from '../button';
import {DateField} from '../form/date_field';

import {CriterionSheet, type CriterionEditorProps} from './criterion_sheet';

const messages = defineMessages({
    from: {id: 'search.dates.from', defaultMessage: 'First day'},
    to: {id: 'search.dates.to', defaultMessage: 'Last day'},
    thisMonth: {id: 'search.dates.this_month', defaultMessage: 'This month'},
    thisYear: {id: 'search.dates.this_year', defaultMessage: 'This year'},
    reversed: {id: 'search.dates.reversed', defaultMessage: 'The last day cannot be before the first day.'},
});

const styles = StyleSheet.create({
    presets: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});

function parseOptionalDate(intl: IntlShape, text: string): {date?: string; error?: string} {
    if (text.trim() === '') {
        return {};
    }
    const result = parseDate(text);
    return 'value' in result ? {date: result.value} : {error: formatFieldProblem(intl, result.problem)};
}

export function DateRangeSheet({criteria, onApply, ...sheetProps}: CriterionEditorProps) {
    const intl = useIntl();
    const initialTexts = {from: formatFieldInput('date', criteria.from), to: formatFieldInput('date', criteria.to)};
    const [fromText, setFromText] = useState(initialTexts.from);
    const [toText, setToText] = useState(initialTexts.to);
    const [isValidated, setIsValidated] = useState(false);

    const from = parseOptionalDate(intl, fromText);
    const to = parseOptionalDate(intl, toText);
    const toError = from.date && to.date && to.date < from.date ? intl.formatMessage(messages.reversed) : to.error;

    function submitRange() {
        setIsValidated(true);
        if (!from.error && !toError) {
            onApply({from: from.date, to: to.date});
        }
    }

    const applyStartDate = (date: Date) => onApply({from: toCalendarDate(date), to: undefined});

    return (
        <CriterionSheet
            {...sheetProps}
            hasTypedChanges={fromText !== initialTexts.from || toText !== initialTexts.to}
            onSubmit={submitRange}
            onClear={() => onApply({from: undefined, to: undefined})}
        >
            <View style={styles.presets}>
                <Button
                    label={intl.formatMessage(messages.thisMonth)}
                    variant='outlined'
                    isCompact={true}
                    onPress={() => applyStartDate(startOfMonth(new Date()))}
                />
                <Button
                    label={intl.formatMessage(messages.thisYear)}
                    variant='outlined'
                    isCompact={true}
                    onPress={() => applyStartDate(startOfYear(new Date()))}
                />
            </View>
            <DateField
                label={intl.formatMessage(messages.from)}
                value={fromText}
                error={isValidated ? from.error : undefined}
                onChange={setFromText}
                testID='criterion_sheet.from.input'
            />
            <DateField
                label={intl.formatMessage(messages.to)}
                value={toText}
                error={isValidated ? toError : undefined}
                onChange={setToText}
                testID='criterion_sheet.to.input'
            />
        </CriterionSheet>
    );
}
