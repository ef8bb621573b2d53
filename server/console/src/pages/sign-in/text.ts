import { selectText } from '@/i18n/language';

export const text = selectText({
  en: {
    title: 'Paraph console',
    description: 'Sign in with your administrator account.',
    host: 'Environment address',
    invalidHost: 'Enter an address such as docs.example.com.',
    continue: 'Continue',
    codeSent: (email: string) => `If ${email} has an account, we have sent it a six-digit code.`,
    code: 'Code',
    signIn: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
    changeAccount: 'Use another email',
  },
  uk: {
    title: 'Консоль Paraph',
    description: 'Увійдіть в обліковий запис адміністратора.',
    host: 'Адреса середовища',
    invalidHost: 'Введіть адресу, наприклад docs.example.com.',
    continue: 'Продовжити',
    codeSent: (email) => `Якщо для ${email} є обліковий запис, ми надіслали шестизначний код.`,
    code: 'Код',
    signIn: 'Увійти',
    resend: 'Надіслати новий код',
    resent: 'Ми надіслали новий код.',
    changeAccount: 'Вказати іншу пошту',
  },
});
