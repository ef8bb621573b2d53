import {Platform} from 'react-native';

// The iOS numeric keypad has no minus sign and only the locale's decimal separator.
export const NUMERIC_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
