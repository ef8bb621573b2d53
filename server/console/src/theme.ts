import { createTheme, type CSSVariablesResolver } from '@mantine/core';

import { commonText } from './i18n/common-text';

const dialogDefaults = {
  defaultProps: { closeButtonProps: { 'aria-label': commonText.close, size: 'lg' }, padding: 'lg' },
  styles: { title: { fontSize: 18, fontWeight: 600, lineHeight: '24px', minWidth: 0 } },
};

const comboboxDefaults = { checkIconPosition: 'right', nothingFoundMessage: commonText.nothingFound };

/** The values of LOOK.md, as Mantine scales. */
export const theme = createTheme({
  black: '#3f4350',
  primaryShade: { light: 7, dark: 6 },
  colors: {
    blue: [
      '#eef3fd',
      '#dde7fa',
      '#bbcef6',
      '#8eadf0',
      '#5d89ea',
      '#4a7ce8',
      '#386fe5',
      '#1c58d9',
      '#184bb9',
      '#143f9b',
    ],
    red: ['#fcf0f0', '#f9e0e0', '#f5bcbd', '#f78585', '#fa5151', '#e14446', '#d2393b', '#c43133', '#a82a2c', '#8c2324'],
    gray: [
      '#f4f4f4',
      '#edecec',
      '#e8eaed',
      '#dedede',
      '#c2c3c7',
      '#9fa1a8',
      '#656973',
      '#3f4350',
      '#2f323c',
      '#1f2228',
    ],
    dark: [
      '#dfdfdf',
      '#c9c9c9',
      '#b7b7b7',
      '#969696',
      '#3d3c3c',
      '#2a2a2a',
      '#232323',
      '#181818',
      '#111111',
      '#0b0b0b',
    ],
  },
  defaultRadius: 'sm',
  cursorType: 'pointer',
  respectReducedMotion: true,
  headings: {
    fontWeight: '600',
    sizes: {
      h1: { fontSize: '25px', lineHeight: '30px' },
      h2: { fontSize: '18px', lineHeight: '24px' },
      h3: { fontSize: '16px', lineHeight: '24px' },
    },
  },
  components: {
    Badge: {
      defaultProps: { variant: 'light', tt: 'none', fw: 600, fz: 12, radius: 'sm' },
      styles: { label: { width: 'max-content', maxWidth: 240 } },
    },
    Drawer: dialogDefaults,
    Modal: dialogDefaults,
    Notification: { defaultProps: { withBorder: true, withCloseButton: false } },
    InputWrapper: { defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] } },
    MultiSelect: { defaultProps: { ...comboboxDefaults, searchable: true }, styles: { inputField: { minWidth: 24 } } },
    Select: { defaultProps: { ...comboboxDefaults, allowDeselect: false } },
    Card: { defaultProps: { withBorder: true, radius: 'md', bg: 'transparent' } },
  },
});

export const resolveCssVariables: CSSVariablesResolver = ({ colors }) => ({
  variables: {},
  light: {
    '--grouped-background': colors.gray[0],
    '--mantine-color-error': colors.red[7],
    '--mantine-color-placeholder': colors.gray[6],
    '--mantine-color-teal-light-color': '#06664a',
  },
  dark: {
    '--grouped-background': colors.dark[8],
    '--mantine-color-error': colors.red[4],
    '--mantine-color-gray-light': colors.dark[5],
    '--mantine-color-gray-light-hover': colors.dark[4],
  },
});
