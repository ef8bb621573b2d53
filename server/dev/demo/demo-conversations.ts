/** The author's login and the text. */
export type DemoPost = [login: string, body: string];

export interface DemoDiscussion {
  title: string;
  visibility: 'public' | 'private';
  /** The first author starts the discussion and invites the others. */
  messages: [DemoPost, ...DemoPost[]];
}

export const DEMO_CONVERSATIONS: { documentTitle: string; comments: DemoPost[]; discussions?: DemoDiscussion[] }[] = [
  {
    documentTitle: 'Рамковий договір поставки електрообладнання',
    comments: [
      ['member', 'Постачальник просить підписати до кінця місяця, щоб зафіксувати ціни.'],
      ['legal', 'Основний текст переглянув, зауважень немає. Додатки звірю до завтра.'],
      ['legal2', 'Перевірила контрагента в реєстрі: повноваження директора підтверджено.'],
      ['member', 'Дякую! Попереджу постачальника.'],
    ],
    discussions: [
      {
        title: 'Строки поставки першої партії',
        visibility: 'public',
        messages: [
          ['director', 'Чи встигають вони з першою партією до початку монтажу?'],
          ['member', 'Так, обладнання вже на складі в Дніпрі. Відвантажать за п’ять робочих днів.'],
          ['legal', 'Тоді пропоную прямо вказати цей строк у специфікації.'],
        ],
      },
      {
        title: 'Розмір пені',
        visibility: 'private',
        messages: [
          ['legal', 'Пеня за прострочення нижча за нашу звичайну. Наполягаємо на своїй?'],
          ['director', 'Спробуйте, але через це угоду не зриваємо.'],
        ],
      },
    ],
  },
  {
    documentTitle: 'Supply of pressure sensors, П-201',
    comments: [
      ['legal', 'The warranty clause now matches our template.'],
      ['member', 'Calibration certificates will come with the first shipment.'],
    ],
    discussions: [
      {
        title: 'Volume discount',
        visibility: 'private',
        messages: [
          ['director', 'Can we get a better price if we order for both sites at once?'],
          ['member', 'They offered 4% from 200 units. I have asked for it in writing.'],
        ],
      },
    ],
  },
  {
    documentTitle: 'Договір поставки силового кабелю № K-80',
    comments: [['member', 'Кабель потрібен на об’єкті вже наступного тижня. Прошу розглянути першочергово.']],
  },
  {
    documentTitle: 'Рахунок на оплату № 410',
    comments: [
      ['finance', 'Чи є видаткова накладна до цього рахунку?'],
      ['member', 'Це передоплата. Накладна буде після відвантаження.'],
    ],
  },
];
