import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Keyboard} from 'react-native';

import {NUMERIC_KEYBOARD} from '@constants/keyboard';
import {useServices} from '@context/services';
import {useTheme} from '@context/theme';
import {parseDate} from '@contract/value-parsers';
import {commonMessages} from '@i18n/common_messages';
import {defineMessages} from '@i18n/define_messages';
import {formatFieldInput} from '@utils/field_input';
import {toCalendarDate} from '@utils/format';

import {Button} from '../button';
import {IconButton} from '../icon_button';
import {Sheet} from '../sheet/sheet';

import {TextField} from './text_field';

type Props = {
    label: string;

    /** The text as typed. `parseDate` converts it. */
    value: string;
    error?: string;
    onChange: (value: string) => void;
    testID?: string;
};

const messages = defineMessages({
    placeholder: {id: 'field.date_placeholder', defaultMessage: 'DD.MM.YYYY'},
    openCalendar: {id: 'field.open_calendar', defaultMessage: 'Open the calendar'},
});

/** A date input that accepts typed text or a choice in the system's calendar. */
export function DateField({onChange, ...fieldProps}: Props) {
    const intl = useIntl();
    const {isDark} = useTheme();
    const {datePicker} = useServices();

    // Defined while the inline calendar is open.
    const [calendarDate, setCalendarDate] = useState<string>();

    function confirmDate(date: string | undefined) {
        setCalendarDate(undefined);
        if (date) {
            onChange(formatFieldInput('date', date));
        }
    }

    async function openCalendar() {
        Keyboard.dismiss();
        const typedDate = parseDate(fieldProps.value);
        const initialDate = 'value' in typedDate ? typedDate.value : toCalendarDate(new Date());
        if (datePicker.presentation === 'dialog') {
            confirmDate(await datePicker.pickDate(initialDate));
        } else {
            setCalendarDate(initialDate);
        }
    }

    const calendarButton = (
        <IconButton
            icon='calendar-outline'
            color='secondaryText'
            label={intl.formatMessage(messages.openCalendar)}
            onPress={openCalendar}
        />
    );
    return (
        <>
            <TextField
                {...fieldProps}
                placeholder={intl.formatMessage(messages.placeholder)}
                keyboardType={NUMERIC_KEYBOARD}
                trailing={calendarButton}
                onChangeText={onChange}
            />
            {datePicker.presentation === 'inline' && calendarDate !== undefined && (
                <Sheet
                    title={fieldProps.label}
                    onClose={() => setCalendarDate(undefined)}
                >
                    <datePicker.Calendar
                        date={calendarDate}
                        locale={intl.locale}
                        isDark={isDark}
                        onChange={setCalendarDate}
                    />
                    <Button
                        label={intl.formatMessage(commonMessages.done)}
                        onPress={() => confirmDate(calendarDate)}
                    />
                </Sheet>
            )}
        </>
    );
}
