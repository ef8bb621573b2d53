function applyOpacity(hexColor: string, opacity: number) {
    return hexColor + Math.round(opacity * 255).toString(16).padStart(2, '0');
}

const LIGHT_PALETTE = {
    isDark: false,
    background: '#ffffff',
    groupedBackground: '#f4f4f4',
    tabBarBackground: '#edecec',
    text: '#3f4350',
    headerText: '#1f2228',
    divider: '#dedede',
    pressedBackground: '#e8eaed',
    primary: '#1c58d9',
    link: '#1c58d9',
    linkOnTint: '#1c58d9',
    error: '#c43133',
    highlightBackground: '#7ff0f0',
    highlightText: '#0b6363',
};

const DARK_PALETTE: typeof LIGHT_PALETTE = {
    isDark: true,
    background: '#181818',
    groupedBackground: '#111111',
    tabBarBackground: '#232323',
    text: '#dfdfdf',
    headerText: '#dfdfdf',
    divider: '#2b2a2a',
    pressedBackground: '#2a2a2a',
    primary: '#386fe5',
    link: '#5d89ea',
    linkOnTint: '#86a8f2',
    error: '#fa5151',
    highlightBackground: '#0d6e6e',
    highlightText: '#a4f4f4',
};

function buildTheme(palette: typeof LIGHT_PALETTE) {
    return {
        ...palette,
        success: '#3db887',
        warning: '#f5ab07',
        pdfFile: '#ed522a',
        documentFile: '#338aff',
        spreadsheetFile: '#1ca660',

        // A fill under a white label. The dark theme's `error` is too light for that.
        errorFill: LIGHT_PALETTE.error,
        lightLabel: '#ffffff',
        darkLabel: '#1f2228',
        panel: applyOpacity(palette.text, 0.04),
        chip: applyOpacity(palette.text, 0.08),
        border: applyOpacity(palette.text, 0.16),
        disabled: applyOpacity(palette.text, 0.32),
        secondaryText: applyOpacity(palette.text, 0.8),
        primaryTint: applyOpacity(palette.primary, palette.isDark ? 0.18 : 0.1),
        errorTint: applyOpacity(palette.error, 0.08),
        successTint: applyOpacity('#3db887', 0.18),
        warningTint: applyOpacity('#f5ab07', 0.18),
    };
}

export const THEMES = {light: buildTheme(LIGHT_PALETTE), dark: buildTheme(DARK_PALETTE)};

export type Theme = typeof THEMES.light;
export type ThemeColor = Exclude<keyof Theme, 'isDark'>;

export const TYPE_SCALE = {
    caption: {fontSize: 12, lineHeight: 16},
    small: {fontSize: 14, lineHeight: 20},
    body: {fontSize: 16, lineHeight: 24},
    subheading: {fontSize: 18, lineHeight: 24},
    heading: {fontSize: 20, lineHeight: 28},
    display: {fontSize: 25, lineHeight: 30},
};

export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;
