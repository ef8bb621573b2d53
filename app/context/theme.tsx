import {StatusBar} from 'expo-status-bar';
import {createContext, useContext, type PropsWithChildren} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';

import {THEMES, type Theme} from '@constants/theme';
import {useAppSelector} from '@hooks/store';

export const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({children}: PropsWithChildren) {
    const preference = useAppSelector((state) => state.settings.theme);
    const systemScheme = useColorScheme();
    const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';

    return (
        <ThemeContext value={isDark ? THEMES.dark : THEMES.light}>
            <StatusBar style={isDark ? 'light' : 'dark'}/>
            {children}
        </ThemeContext>
    );
}

export function useTheme() {
    return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(getStyles: (theme: Theme) => Styles) {
    const lightStyles = StyleSheet.create(getStyles(THEMES.light));
    const darkStyles = StyleSheet.create(getStyles(THEMES.dark));

    return function useStyles() {
        return useTheme().isDark ? darkStyles : lightStyles;
    };
}
