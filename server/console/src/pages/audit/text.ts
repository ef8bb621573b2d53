import { selectText } from '@/i18n/language';

export const text = selectText({
  en: {
    description: (timeZone: string) =>
      `Nobody can change or delete these records. They never hold the content of a document. Times are in ${timeZone}.`,
    export: 'Export CSV',
    category: 'Category',
    documentNumber: 'Document number',
    from: 'From',
    to: 'To',
    time: 'Time',
    event: 'Event',
    details: 'Details',
    commandLine: 'Command line',
    yes: 'yes',
    no: 'no',
    empty: 'No event matches these filters.',
    categories: {
      sign_in: 'Sign-ins',
      view: 'Views',
      download: 'Downloads',
      change: 'Changes',
      ai_run: 'AI runs',
      configuration: 'Configuration',
    },
  },
  uk: {
    description: (timeZone) =>
      `Ці записи неможливо змінити чи видалити. Вмісту документів у них немає. Часовий пояс: ${timeZone}.`,
    export: 'Експорт у CSV',
    category: 'Категорія',
    documentNumber: 'Номер документа',
    from: 'Від',
    to: 'До',
    time: 'Час',
    event: 'Подія',
    details: 'Подробиці',
    commandLine: 'Командний рядок',
    yes: 'так',
    no: 'ні',
    empty: 'Жодна подія не відповідає цим фільтрам.',
    categories: {
      sign_in: 'Входи',
      view: 'Перегляди',
      download: 'Завантаження',
      change: 'Зміни',
      ai_run: 'Запуски ШІ',
      configuration: 'Налаштування',
    },
  },
});
