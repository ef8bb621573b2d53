import '@test/native_modules';

import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';

import {datePicker} from './date_picker';

/** Opens this platform's picker. Returns the props of the native picker and the promise of the chosen date. */
function openPicker(date) {
    if (datePicker.presentation === 'dialog') {
        const chosenDate = datePicker.pickDate(date);
        return {chosenDate, nativeProps: DateTimePickerAndroid.open.mock.lastCall[0]};
    }
    const chosenDate = new Promise((resolve) => render(<datePicker.Calendar {...{date, onChange: resolve}}/>));
    return {chosenDate, nativeProps: screen.UNSAFE_getByType(DateTimePicker).props};
}

describe('datePicker', () => {
    it('should open at local noon of the calendar date', () => {
        expect(openPicker('2025-03-01').nativeProps.value).toEqual(new Date(2025, 2, 1, 12));
    });

    it.each([0, 23])('should return the local day of a choice at hour %i', async (hour) => {
        const {nativeProps, chosenDate} = openPicker('2025-03-01');

        nativeProps.onValueChange({}, new Date(2025, 2, 30, hour));

        expect(await chosenDate).toBe('2025-03-30');
    });
});
