export const LANGUAGE_NAMES = { uk: 'Українська', en: 'English' };
type Language = keyof typeof LANGUAGE_NAMES;

const STORAGE_KEY = 'paraph.language';

/** Constant for the lifetime of the page, so modules select their text when they load. */
export const language: Language = (localStorage.getItem(STORAGE_KEY) ?? navigator.language).startsWith('uk')
  ? 'uk'
  : 'en';

export function changeLanguage(newLanguage: string): void {
  localStorage.setItem(STORAGE_KEY, newLanguage);
  location.reload();
}

/** The compiler checks that both languages have the same keys and parameters. */
export function selectText<Text>(textByLanguage: { en: Text; uk: NoInfer<Text> }): Text {
  return textByLanguage[language];
}
