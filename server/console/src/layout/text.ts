import { selectText } from '@/i18n/language';

export const text = selectText({
  en: {
    menu: 'Menu',
    people: 'People',
    documents: 'Documents',
    environment: 'Environment',
    signOut: 'Sign out',
    theme: 'Theme',
    themes: { auto: 'System', light: 'Light', dark: 'Dark' },
  },
  uk: {
    menu: 'Меню',
    people: 'Люди',
    documents: 'Документи',
    environment: 'Середовище',
    signOut: 'Вийти',
    theme: 'Тема',
    themes: { auto: 'Системна', light: 'Світла', dark: 'Темна' },
  },
});
