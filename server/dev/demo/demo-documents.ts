import { addDays } from 'date-fns/addDays';

import type { Metadata } from '../../src/contract/field-values.ts';
import { getAppendixPage, getContractPages, getInvoicePage, getLetterPage, type Deal } from './demo-texts.ts';

export interface DemoDocument {
  type: string;
  title: string;
  metadata: Metadata;
  pages: string[];
  ageHours: number;
  owner?: string;
  folder?: string;
  status?: 'draft' | 'archived';
  decisions?: ('approve' | 'reject')[];
}

const SUPPLIERS = [
  ['uk', 'ТОВ «Карпатський кабель»', 'силового кабелю'],
  ['en', 'Northgate Instruments Ltd', 'pressure sensors'],
  ['uk', 'ПрАТ «Подільські меблі»', 'офісних меблів'],
  ['uk', 'ТОВ «Мережеві рішення»', 'серверного обладнання'],
  ['en', 'Baltic Fasteners OÜ', 'anchor bolts'],
  ['uk', 'ТОВ «Світанок Енерго»', 'дизельних генераторів'],
  ['uk', 'ФОП Ґудзь Марія Іванівна', 'спецодягу'],
  ['en', 'Vistula Pumps Sp. z o.o.', 'circulation pumps'],
  ['uk', 'ТОВ «Полісся Папір»', 'канцелярських товарів'],
  ['uk', 'ТОВ «Азимут Метал»', 'металоконструкцій'],
  ['en', 'Harbour Safety GmbH', 'fire detectors'],
] as const;

const DEALS: Deal[] = [...SUPPLIERS, ...SUPPLIERS].map(([language, counterparty, goods], index) => ({
  language,
  counterparty,
  goods,
  contractNumber: index % 4 === 0 ? `K-${80 + index}` : `П-${200 + index}`,
  amount: 48_500 + ((index * 137_250) % 1_200_000),
}));

const CONTRACT_STATES: Partial<DemoDocument>[] = [
  {},
  { decisions: ['approve'] },
  { decisions: ['approve', 'approve'] },
  {},
  { decisions: ['reject'] },
  { status: 'archived' },
  { status: 'draft' },
];

const INVOICE_STATES: Partial<DemoDocument>[] = [
  {},
  { decisions: ['approve'] },
  { decisions: ['approve', 'approve', 'approve'] },
  { decisions: ['approve', 'approve'] },
  { decisions: ['reject'] },
];

const INTERNAL_DOCUMENTS = [
  ['Policies', 'admin', 'Положення про документообіг', 'Кожен договір погоджують юрист і директор.'],
  ['Policies', 'admin', 'Travel policy', 'Submit receipts within five working days of your return.'],
  ['Policies', 'admin', 'Інструкція з охорони праці', 'Перед виїздом на об’єкт працівник проходить інструктаж.'],
  ['Policies', 'admin', 'Information security policy', 'Report a lost phone to IT on the same day.'],
  ['Personnel', 'hr', 'Наказ про прийняття на роботу', 'Прийняти Олійника Максима на посаду фахівця із закупівель.'],
  ['Personnel', 'hr', 'Штатний розпис', 'Затвердити штат у кількості 48 працівників.'],
] as const;

function buildContract(deal: Deal, index: number): DemoDocument {
  const { contractNumber, counterparty, amount, goods } = deal;
  return {
    type: 'contract',
    title:
      deal.language === 'uk'
        ? `Договір поставки ${goods} № ${contractNumber}`
        : `Supply of ${goods}, ${contractNumber}`,
    metadata: { contractNumber, counterparty, amount },
    pages: getContractPages(deal),
    ageHours: 2 + index * 4.7,
    ...CONTRACT_STATES[index % CONTRACT_STATES.length],
  };
}

function buildLongContract(): DemoDocument {
  const metadata = { contractNumber: 'K-104', counterparty: 'ТОВ «Лівобережна електрика»', amount: 1_248_500 };
  const appendixPages = Array.from({ length: 38 }, (_, index) => getAppendixPage(index + 1));
  const pages = [...getContractPages({ ...metadata, language: 'uk', goods: 'електрообладнання' }), ...appendixPages];
  return { type: 'contract', title: 'Рамковий договір поставки електрообладнання', metadata, pages, ageHours: 1 };
}

function buildInvoice(deal: Deal, index: number): DemoDocument {
  const { contractNumber, counterparty, amount } = deal;
  return {
    type: 'invoice',
    title: deal.language === 'uk' ? `Рахунок на оплату № ${410 + index}` : `Invoice ${410 + index}`,
    metadata: { contractNumber, counterparty, amount },
    pages: [getInvoicePage(deal)],
    ageHours: 3 + index * 3.9,
    ...INVOICE_STATES[index % INVOICE_STATES.length],
  };
}

function buildLetter(deal: Deal, index: number): DemoDocument {
  return {
    type: 'letter',
    title: deal.language === 'uk' ? `Лист щодо поставки ${deal.goods}` : `Delivery schedule for ${deal.goods}`,
    metadata: { counterparty: deal.counterparty },
    pages: [getLetterPage(deal)],
    ageHours: 8 + index * 13.3,
  };
}

function buildLeaveRequest(dayCount: number, index: number): DemoDocument {
  const firstDay = addDays(new Date(), 14 + index * 40);
  const firstDayText = firstDay.toLocaleDateString('uk', { timeZone: 'UTC' });
  return {
    type: 'leave_request',
    title: `Заява на відпустку з ${firstDayText}`,
    metadata: { startsOn: firstDay.toISOString().slice(0, 10), dayCount, leaveKind: 'Annual' },
    pages: [`Прошу надати мені щорічну відпустку на ${dayCount} календарних днів з ${firstDayText}.`],
    ageHours: 5 + index * 20.2,
    decisions: index % 2 === 0 ? [] : ['approve'],
  };
}

export function buildDemoDocuments(): DemoDocument[] {
  return [
    ...INTERNAL_DOCUMENTS.map(([folder, owner, title, text]) => ({
      type: 'letter',
      title,
      metadata: {},
      pages: [text],
      ageHours: 150,
      folder,
      owner,
    })),
    ...DEALS.slice(0, 9).map(buildLetter),
    ...[14, 5, 7, 10, 6].map(buildLeaveRequest),
    ...DEALS.slice(0, 17).map(buildInvoice),
    ...DEALS.map(buildContract),
    buildLongContract(),
  ];
}
