import { MAX_USER_CSV_BYTES, MAX_USER_CSV_ROW_COUNT } from '@contract/admin-input';

import { selectText } from './language';

const MAX_CSV_MEGABYTES = MAX_USER_CSV_BYTES / 1024 / 1024;

/** Keyed by error code. */
export const errorText = selectText({
  en: {
    account_disabled: 'This account is disabled.',
    administrator_required: 'The console is for administrators only. Use the Paraph app to work with documents.',
    assignee_not_eligible: 'This user cannot take the stage. Choose an active reader other than the owner.',
    csv_invalid: 'The file is no longer valid. Nothing was imported. Check the new preview.',
    csv_too_large: `A file can have up to ${MAX_USER_CSV_ROW_COUNT} rows and ${MAX_CSV_MEGABYTES} MB. Split it into parts.`,
    duplicate_value: 'This value is already taken:',
    environment_inactive: 'Your organisation has no active environment.',
    environment_not_found: 'There is no environment at this address. Check the spelling.',
    internal_error: 'Something went wrong. Try again in a moment.',
    last_administrator: 'This is the last administrator. Make someone else an administrator first.',
    network_error: 'The server cannot be reached. Check your connection.',
    not_found: 'This record no longer exists.',
    option_in_use: 'A document or a folder rule uses an option that you removed from this field:',
    record_in_use: 'This is still in use:',
    reference_not_found: 'A role, department or folder that you chose no longer exists.',
    sign_in_code_invalid: 'The code is wrong or has expired.',
    status_conflict: 'This document is no longer in process.',
    too_many_code_attempts: 'Too many wrong codes. Ask for a new one.',
    too_many_sign_in_codes: 'Too many codes were requested. Try again in 15 minutes.',
    unauthenticated: 'Your session has ended. Sign in again.',
    validation_failed: 'Some of the entered values are not valid.',
    version_conflict: 'Someone else changed this first, so nothing was saved. Open it again to see their changes.',
    workflow_invalid: 'This workflow cannot finish. Check where each stage leads.',
  },
  uk: {
    account_disabled: 'Цей обліковий запис вимкнено.',
    administrator_required: 'Консоль призначена лише для адміністраторів. З документами працюйте в застосунку Paraph.',
    assignee_not_eligible: 'Цьому користувачеві не можна доручити етап. Оберіть активного читача, який не є автором.',
    csv_invalid: 'Файл більше не коректний. Нічого не імпортовано. Перевірте оновлений перегляд.',
    csv_too_large: `Файл може мати до ${MAX_USER_CSV_ROW_COUNT} рядків і ${MAX_CSV_MEGABYTES} МБ. Поділіть його на частини.`,
    duplicate_value: 'Це значення вже зайняте:',
    environment_inactive: 'Ваша організація не має активного середовища.',
    environment_not_found: 'За цією адресою немає середовища. Перевірте написання.',
    internal_error: 'Щось пішло не так. Спробуйте трохи згодом.',
    last_administrator: 'Це останній адміністратор. Спершу призначте адміністратором когось іншого.',
    network_error: 'Не вдається зв’язатися із сервером. Перевірте з’єднання.',
    not_found: 'Цього запису більше не існує.',
    option_in_use: 'Документ або правило папок використовує варіант, який ви прибрали з цього поля:',
    record_in_use: 'Досі використовується:',
    reference_not_found: 'Обраної ролі, підрозділу чи папки більше не існує.',
    sign_in_code_invalid: 'Код неправильний або вже не діє.',
    status_conflict: 'Цей документ уже не на погодженні.',
    too_many_code_attempts: 'Забагато неправильних кодів. Запросіть новий.',
    too_many_sign_in_codes: 'Забагато запитів коду. Спробуйте за 15 хвилин.',
    unauthenticated: 'Сеанс завершено. Увійдіть знову.',
    validation_failed: 'Деякі введені значення некоректні.',
    version_conflict: 'Хтось інший змінив це раніше, тому нічого не збережено. Відкрийте знову, щоб побачити зміни.',
    workflow_invalid: 'Цей маршрут неможливо завершити. Перевірте, куди веде кожен етап.',
  },
});
