import './polyfills';

import {createIntl} from 'react-intl';

import en from '@assets/i18n/en.json';
import uk from '@assets/i18n/uk.json';

import type {User} from '@typings/api';

// British English puts the day before the month, as Ukrainian does.
const INTL_BY_LANGUAGE = {
    en: createIntl({locale: 'en-GB', defaultLocale: 'en-GB', messages: en}),
    uk: createIntl({locale: 'uk', defaultLocale: 'en-GB', messages: uk}),
};

/** Returns the formatter of a language, for components and for code outside React. */
export function getIntl(language: User['language']) {
    return INTL_BY_LANGUAGE[language];
}
