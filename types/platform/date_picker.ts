import type {ComponentType} from 'react';

// Every date here is a calendar date, `YYYY-MM-DD`.

export type CalendarProps = {
    date: string;
    locale: string;
    isDark: boolean;
    onChange: (date: string) => void;
};

/** Android has a system dialog, which resolves with undefined on cancel. iOS has a view that the app presents. */
export type DatePickerService =
    | {presentation: 'dialog'; pickDate(initialDate: string): Promise<string | undefined>}
    | {presentation: 'inline'; Calendar: ComponentType<CalendarProps>};
