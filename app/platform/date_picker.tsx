import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {Platform} from 'react-native';

import {toCalendarDate} from '@utils/format';

import type {CalendarProps, DatePickerService} from '@typings/platform/date_picker';

// The native pickers work in the device's time zone. Local noon exists on every day, unlike midnight.
const toLocalNoon = (date: string) => new Date(`${date}T12:00:00`);

function pickDate(initialDate: string) {
    return new Promise<string | undefined>((resolve) => {
        DateTimePickerAndroid.open({
            mode: 'date',
            value: toLocalNoon(initialDate),
            onValueChange: (_event, localTime) => resolve(toCalendarDate(localTime)),
            onDismiss: () => resolve(undefined),
        });
    });
}

function Calendar({date, locale, isDark, onChange}: CalendarProps) {
    return (
        <DateTimePicker
            mode='date'
            display='inline'
            value={toLocalNoon(date)}
            locale={locale}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(_event, localTime) => onChange(toCalendarDate(localTime))}
        />
    );
}

export const datePicker: DatePickerService = Platform.OS === 'android' ?
        {presentation: 'dialog', pickDate} :
        {presentation: 'inline', Calendar};
