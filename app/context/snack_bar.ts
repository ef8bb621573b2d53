import {createContext, useContext} from 'react';

export type SnackBarMessage = {
    text: string;
    tone: 'success' | 'error' | 'info';
    action?: {label: string; onPress: () => void};
};

export const SnackBarContext = createContext<(message: SnackBarMessage) => void>(() => undefined);

/** Adds a positive or negative number of points to the snack bar's distance from the bottom of the window. */
export const SnackBarOffsetContext = createContext<(change: number) => void>(() => undefined);

/** Returns the function that shows a snack bar. */
export function useSnackBar() {
    return useContext(SnackBarContext);
}
