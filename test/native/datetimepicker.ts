export const DateTimePickerAndroid = {open: jest.fn()};

export default function DateTimePicker() {
    return null;
}
