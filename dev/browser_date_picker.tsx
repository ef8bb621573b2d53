import type {CalendarProps, DatePickerService} from '@typings/platform/date_picker';

function Calendar({date, isDark, onChange}: CalendarProps) {
    return (
        <input
            type='date'
            aria-label='Date'
            defaultValue={date}
            onChange={({target}) => target.value && onChange(target.value)}
            style={{padding: 12, fontSize: 16, colorScheme: isDark ? 'dark' : 'light'}}
        />
    );
}

export const browserDatePicker: DatePickerService = {presentation: 'inline', Calendar};
