export interface Deal {
  language: 'uk' | 'en';
  counterparty: string;
  /** Ukrainian values are in the genitive case. */
  goods: string;
  contractNumber: string;
  amount: number;
}

const CURRENT_YEAR = new Date().getFullYear();

function formatAmount({ amount, language }: Deal): string {
  return amount.toLocaleString(language, { minimumFractionDigits: 2 });
}

export function getContractPages(deal: Deal): string[] {
  const pages = {
    uk: [
      [
        `м. Київ, договір № ${deal.contractNumber}`,
        `ТОВ «Дніпро Інжиніринг» (далі — Покупець) та ${deal.counterparty} (далі — Постачальник) уклали цей Договір.`,
        '1. ПРЕДМЕТ ДОГОВОРУ',
        `1.1. Постачальник зобов’язується здійснити поставку ${deal.goods}, а Покупець — прийняти й оплатити товар.`,
        '1.2. Кількість та асортимент товару визначено у специфікації, що є невід’ємною частиною Договору.',
        '2. ЦІНА ТА ПОРЯДОК РОЗРАХУНКІВ',
        `2.1. Загальна сума Договору становить ${formatAmount(deal)} грн. з урахуванням ПДВ.`,
        '2.2. Оплата здійснюється протягом 15 банківських днів після підписання видаткової накладної.',
        '3. УМОВИ ПОСТАВКИ',
        '3.1. Товар доставляється на об’єкт Покупця у Києві протягом 30 календарних днів від дати замовлення.',
      ],
      [
        '4. ВІДПОВІДАЛЬНІСТЬ СТОРІН',
        '4.1. За порушення строку, зазначеного в п. 3.1, Постачальник сплачує пеню 0,1% за кожен день прострочення.',
        '5. СТРОК ДІЇ ДОГОВОРУ',
        `5.1. Договір набирає чинності з дня підписання і діє до 31 грудня ${CURRENT_YEAR} року.`,
      ],
    ],
    en: [
      [
        `Agreement No. ${deal.contractNumber}`,
        `This Agreement is made between Dnipro Engineering LLC (the Buyer) and ${deal.counterparty} (the Supplier).`,
        '1. SUBJECT',
        `1.1. The Supplier shall deliver ${deal.goods}, and the Buyer shall accept and pay for them.`,
        '2. PRICE AND PAYMENT',
        `2.1. The total price of this Agreement is UAH ${formatAmount(deal)}, including VAT.`,
        '2.2. The Buyer shall pay all invoices within 30 days of delivery.',
      ],
      [
        '3. WARRANTY',
        '3.1. The Supplier shall replace defective goods at its own cost for 24 months after delivery.',
        '4. TERM',
        `4.1. This Agreement takes effect on signature and remains in force until 31 December ${CURRENT_YEAR}.`,
      ],
    ],
  };
  return pages[deal.language].map((lines) => lines.join('\n'));
}

export function getAppendixPage(appendixNumber: number): string {
  const itemNames = ['Щит розподільчий', 'Кабель силовий', 'Автоматичний вимикач', 'Лічильник', 'Трансформатор струму'];
  const rows = itemNames.map(
    (name, index) =>
      `${index + 1}. ${name}, артикул DS-${7600 + appendixNumber}-E${index}: ${appendixNumber + index} шт.`,
  );
  return [`Додаток ${appendixNumber}. Специфікація для об’єкта № ${appendixNumber}`, ...rows].join('\n');
}

export function getInvoicePage(deal: Deal): string {
  const lines = {
    uk: [
      `Постачальник: ${deal.counterparty}`,
      'Покупець: ТОВ «Дніпро Інжиніринг»',
      `Підстава: договір № ${deal.contractNumber}, поставка ${deal.goods}.`,
      `Усього до сплати з ПДВ: ${formatAmount(deal)} грн.`,
    ],
    en: [
      `Supplier: ${deal.counterparty}`,
      'Buyer: Dnipro Engineering LLC',
      `Delivery of ${deal.goods} under Agreement No. ${deal.contractNumber}.`,
      `Total due, including VAT: UAH ${formatAmount(deal)}.`,
    ],
  };
  return lines[deal.language].join('\n');
}

export function getLetterPage({ language, counterparty, goods }: Deal): string {
  return language === 'uk'
    ? `Керівникові ${counterparty}\nПросимо до кінця місяця підтвердити графік поставки ${goods}.\nЗ повагою, відділ закупівель`
    : `To ${counterparty}\nPlease confirm the delivery schedule for ${goods} by the end of the month.\nProcurement`;
}
