import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildField, CONTRACT_FIELDS } from '../../../test/factories.ts';
import { extractFields } from './fields/extract-fields.ts';
import { selectKeySentences } from './summary/select-key-sentences.ts';
import { joinLines } from './text/join-lines.ts';
import { removePageMargins } from './text/remove-page-margins.ts';
import { splitSentences, splitWords } from './text/split-sentences.ts';

const CLAUSES = {
  parties: 'ТОВ «Дніпро» (далі — Покупець) та ПП «Кабель-Схід» (далі — Постачальник) уклали цей Договір.',
  subject: 'Постачальник зобов’язується поставити кабель, а Покупець — прийняти й оплатити його.',
  amount: 'Загальна сума Договору становить 1 248 500,00 грн. з ПДВ.',
  payment: 'Оплата здійснюється протягом 15 банківських днів.',
  duration: 'Договір набирає чинності з дня підписання і діє до 31.12.2025 р.',
};

describe('splitSentences', () => {
  it.each([
    [['Склад розташовано у м. Київ, вул. Хрещатик, 1.', 'Він працює щодня.']],
    [['Строк визначено в п. 3.2 цього Договору.', 'Його можна змінити.']],
    [['Згідно з п. 3.2. Договору ціна незмінна.']],
    [['Ціна становить 500 грн. з урахуванням ПДВ.', 'Аванс становить 100 грн.', 'Решта сплачується згодом.']],
    [['Підписав І. П. Коваленко.', 'Mr. Smith signed Annex No. A in the U.S. Embassy.']],
  ])('splits %j', (sentences) => {
    expect(splitSentences(sentences.join(' ')).map(({ text }) => text)).toEqual(sentences);
  });
});

describe('joinLines', () => {
  it.each([
    ['Постачальник зобов’язу-\nється поставити\nтовар.', 'Постачальник зобов’язується поставити товар.'],
    ['у будь-\nякий час', 'у будь-який час'],
    ['акт приймання-передачі; акт приймання-\nпередачі', 'акт приймання-передачі; акт приймання-передачі'],
    ['contract K-\n118', 'contract K-118'],
    ['згідно з п.\n3.2. Договору', 'згідно з п. 3.2. Договору'],
  ])('joins %j', (text, expectedText) => {
    expect(joinLines([text]).text).toBe(expectedText);
  });

  it.each(['1. ПРЕДМЕТ\n1.1. Кабель', 'Duties:\na) deliver\nb) install', 'cable\t5\nswitch\t7', 'First.\n\nSecond.'])(
    'keeps the lines of %j',
    (text) => {
      expect(joinLines([text]).text).toBe(text);
    },
  );
});

describe('removePageMargins', () => {
  it.each([
    [['Acme\nFirst\n- 1 -', 'Acme\nSecond\n- 2 -']],
    [['First\nAcme, page 1 of 2', 'Second\nAcme, page 2 of 2']],
    [['7\nFirst', '8\nSecond']],
  ])('removes the headers and page numbers of %j', (pageTexts) => {
    expect(removePageMargins(pageTexts)).toEqual(['First', 'Second']);
  });

  it.each([[['Annex 1\nTotal\n500', 'Annex 2\nTotal\n700']], [['Same text', 'Same text']]])('keeps %j', (pageTexts) => {
    expect(removePageMargins(pageTexts)).toEqual(pageTexts);
  });
});

describe('selectKeySentences', () => {
  it("finds a contract's clauses on their pages", () => {
    const penalty =
      '4.1. У разі порушення Покупець сплачує пеню протягом 5 днів, а загальна сума Договору зменшується.';
    const pageTexts = [penalty, ...Object.values(CLAUSES).map((text, index) => `${index + 1}.1. ${text}`)];

    expect(selectKeySentences(pageTexts)).toEqual(
      Object.entries(CLAUSES).map(([topic, text], index) => ({ topic, text, pageNumber: index + 2 })),
    );
  });

  it('keeps the price of a clause that it shortens', () => {
    const amount = `Загальна сума Договору, ${'враховуючи інші витрати, '.repeat(50)}становить 1 248 500,00 грн.`;

    const sentences = selectKeySentences(Object.values({ ...CLAUSES, amount }));

    expect(sentences.find(({ topic }) => topic === 'amount').text).toMatch(/^Загальна сума .*… .*1 248 500,00 грн\.$/);
  });

  it('prefers the end of the term to its start', () => {
    const duration = 'Договір набирає чинності з дня підписання. Договір діє до 31.12.2025.';

    expect(selectKeySentences(Object.values({ ...CLAUSES, duration })).at(-1).text).toBe('Договір діє до 31.12.2025.');
  });

  it('gives a sentence that crosses pages the page on which it starts', () => {
    expect(selectKeySentences(['', 'The warehouse', 'opens in May.'])).toEqual([
      { text: 'The warehouse opens in May.', pageNumber: 2, topic: null },
    ]);
  });

  it('returns between 1 and 150 words for any text', () => {
    const fragments = fc.constantFrom(...Object.values(CLAUSES), 'word '.repeat(90), 'It rains all day in May.', '\n');
    const page = fc.array(fragments, { maxLength: 12 }).map((parts) => `Text ${parts.join(' ')}`);

    fc.assert(
      fc.property(fc.array(page, { minLength: 1, maxLength: 4 }), (pageTexts) => {
        const words = selectKeySentences(pageTexts).flatMap(({ text }) => splitWords(text));
        expect(words.length).toSatisfy((wordCount) => wordCount >= 1 && wordCount <= 150);
      }),
      { seed: 1 },
    );
  });
});

describe('extractFields', () => {
  function extractValue(fieldKey, text, organisationName = 'Test') {
    return extractFields([text], CONTRACT_FIELDS, organisationName).find((proposal) => proposal.fieldKey === fieldKey)
      ?.value;
  }

  it.each([
    ['contractNumber', 'ДОГОВІР ПОСТАВКИ № 15/03-25', '15/03-25'],
    ['contractNumber', 'ДОГОВІР\n№ К-118', 'К-118'],
    ['contractNumber', 'Supply Agreement No. SA-2025/14.', 'SA-2025/14'],
    ['signedOn', 'м. Київ\t«15» березня 2025 р.', '2025-03-15'],
    ['signedOn', 'місто Біла Церква, Україна   « 15 » березня 2025 року', '2025-03-15'],
    ['signedOn', 'Договір № 7 від 01.03.2025\nДоговір діє до 31.12.2025.', '2025-03-01'],
    ['signedOn', 'This Agreement is made on March 15, 2025 between the parties.', '2025-03-15'],
    ['amount', 'Загальна сума Договору становить 1\u00a0248\u00a0500,00 грн, у т.ч. ПДВ 208 083,33 грн.', 1_248_500],
    ['amount', 'Ціна цього Договору складає 12 000 (дванадцять тисяч) грн 50 коп.', 12_000.5],
    ['amount', 'Загальна ціна без ПДВ: 100,00 грн\nРазом з ПДВ: 120,00 грн', 120],
    ['amount', 'The total price is USD 1,248,500.00, including VAT.', 1_248_500],
    ['counterparty', CLAUSES.parties, 'ПП «Кабель-Схід»'],
    ['counterparty', 'Buyer: Dnipro LLC\nSupplier: Nordic Cables Ltd', 'Nordic Cables Ltd'],
  ])('reads %s from %j', (fieldKey, text, expectedValue) => {
    expect(extractValue(fieldKey, text)).toBe(expectedValue);
  });

  it.each([
    ['contractNumber', 'ДОГОВІР № ______'],
    ['contractNumber', 'Договір № ___/2025'],
    ['contractNumber', 'Договір укладено відповідно до постанови № 1178.'],
    ['contractNumber', 'Договір № 5 замінює договір № 4.'],
    ['signedOn', 'м. Київ «___» __________ 2025 р.\nДиректор діє на підставі довіреності від 10.01.2025.'],
    ['signedOn', 'Поставка відбудеться 15.03.2025.'],
    ['signedOn', 'Відповідаємо на ваш лист від 15.03.2025.'],
    ['amount', 'Загальна сума Договору становить ______ грн, у т.ч. ПДВ 20%.'],
    ['amount', 'Загальна сума штрафу не перевищує 5 000 грн.'],
    ['amount', 'Загальна вартість у грн вказується у Додатку № 1.'],
    ['amount', 'Загальна сума: 100,00 грн.\nЗагальна сума: 200,00 грн.'],
    ['amount', 'The total price is USD 1.5 million.'],
    ['counterparty', 'ТОВ «Дніпро» (далі — Покупець) та ТОВ «______» (далі — Постачальник) уклали цей Договір.'],
  ])('proposes no %s for %j', (fieldKey, text) => {
    expect(extractValue(fieldKey, text)).toBeUndefined();
  });

  it("proposes the buyer when the user's organisation is the supplier", () => {
    expect(extractValue('counterparty', CLAUSES.parties, 'Kabel Skhid')).toBe('ТОВ «Дніпро»');
  });

  it('recognises a field by its label', () => {
    const fields = [buildField('field1', { label: 'Сума, грн', dataType: 'number' })];

    expect(extractFields([CLAUSES.amount], fields, 'Test')).toMatchObject([{ fieldKey: 'field1', value: 1_248_500 }]);
  });
});
