import { selectText } from '@/i18n/language';

export const text = selectText({
  en: {
    description:
      'People see a document when they share a role or department with its folder. Subfolders inherit nothing, and administrators are no exception.',
    add: 'Add folder',
    empty: 'No folders yet. Add one and choose who reads it.',
    parent: 'Parent folder',
    topLevel: 'Top level',
    readers: 'Read access',
    readersDescription: 'Open documents, comment and decide on their own tasks.',
    writers: 'Write access',
    writersDescription: 'Edit, move and archive documents. It applies only together with read access.',
    preview: 'Who gains or loses access',
    noChanges: 'Nobody’s access changes.',
    changeCounts: (gainCount: number, lossCount: number) => `Gain access: ${gainCount}. Lose access: ${lossCount}.`,
    before: 'Now',
    after: 'After saving',
    levels: { none: 'No access', read: 'Read', write: 'Read and write' },
  },
  uk: {
    description:
      'Документ бачать ті, хто має спільну з його папкою роль або підрозділ. Вкладені папки нічого не успадковують, а адміністратори не є винятком.',
    add: 'Додати папку',
    empty: 'Папок ще немає. Додайте папку й оберіть, хто її читає.',
    parent: 'Батьківська папка',
    topLevel: 'Верхній рівень',
    readers: 'Доступ на читання',
    readersDescription: 'Відкривати документи, коментувати й виконувати власні завдання.',
    writers: 'Доступ на запис',
    writersDescription: 'Редагувати, переміщувати й архівувати документи. Діє лише разом із доступом на читання.',
    preview: 'Хто отримає або втратить доступ',
    noChanges: 'Доступ ні для кого не зміниться.',
    changeCounts: (gainCount, lossCount) => `Отримають доступ: ${gainCount}. Втратять доступ: ${lossCount}.`,
    before: 'Зараз',
    after: 'Після збереження',
    levels: { none: 'Немає доступу', read: 'Читання', write: 'Читання й запис' },
  },
});
