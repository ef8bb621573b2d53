import { selectText } from '@/i18n/language';

export const text = selectText({
  en: {
    description: 'People with an allowed role run these actions on the documents that they can read.',
    add: 'Add action',
    empty: 'No AI actions yet. Field extraction and text cleanup work without a language model.',
    engine: 'Method',
    engines: {
      language_model: 'Language model',
      field_extraction: 'Built-in field extraction',
      text_cleanup: 'Built-in text cleanup',
    },
    outputMode: 'Result',
    outputModes: { text: 'Text', metadata: 'Field values to confirm', new_document: 'A new draft document' },
    promptTemplate: 'Instruction',
    promptTemplateDescription:
      'The model receives this instruction with the text of the document. Placeholders: {{title}}, {{type}}, {{language}} and field keys, such as {{amount}}.',
  },
  uk: {
    description: 'Користувачі з дозволеною роллю запускають ці дії для документів, до яких мають доступ.',
    add: 'Додати дію',
    empty: 'Дій ШІ ще немає. Видобування полів і очищення тексту працюють без мовної моделі.',
    engine: 'Метод',
    engines: {
      language_model: 'Мовна модель',
      field_extraction: 'Вбудоване видобування полів',
      text_cleanup: 'Вбудоване очищення тексту',
    },
    outputMode: 'Результат',
    outputModes: {
      text: 'Текст',
      metadata: 'Значення полів для підтвердження',
      new_document: 'Нова чернетка документа',
    },
    promptTemplate: 'Інструкція',
    promptTemplateDescription:
      'Модель отримує цю інструкцію разом із текстом документа. Підстановки: {{title}}, {{type}}, {{language}} і ключі полів, наприклад {{amount}}.',
  },
});
