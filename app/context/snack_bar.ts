import {createContext, useContext} from 'react';

export type SnackBarMessage = {
    text: string;
    tone: 'success' | 'error' | 'info';
    action?: {label: string; onPress: () => void};
};

export const SnackBarContext = createContext<(message: SnackBarMessage) => void>(() => undefined);

/** Returns the function that shows a snack bar. */
export function useSnackBar() {
    return useContext(SnackBarContext);
}
