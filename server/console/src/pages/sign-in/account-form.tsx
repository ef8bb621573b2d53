import { isValidHost, normalizeHost } from '@contract/sign-in-input';
import { Button, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { useLocation } from 'react-router';

import { ErrorNotice } from '@/components/error-notice';
import { createSubmitHandler } from '@/forms/submit-form';
import { validateEmail } from '@/forms/validators';
import { commonText } from '@/i18n/common-text';

import { useSsoError } from './complete-sso';
import { startSignIn, type Account } from './sign-in-requests';
import { text } from './text';

const HOST_STORAGE_KEY = 'paraph.host';
const EMAIL_STORAGE_KEY = 'paraph.email';

export function AccountForm({ onCodeSent }: { onCodeSent(account: Account): void }) {
  const { pathname } = useLocation();
  const ssoError = useSsoError();
  const form = useForm<Account>({
    initialValues: {
      host: localStorage.getItem(HOST_STORAGE_KEY) ?? location.host,
      email: sessionStorage.getItem(EMAIL_STORAGE_KEY) ?? '',
    },
    validate: { host: (host) => (isValidHost(normalizeHost(host)) ? null : text.invalidHost), email: validateEmail },
  });
  const request = useMutation({
    mutationFn: (account: Account) => startSignIn(account, pathname),
    onSuccess(method, account) {
      localStorage.setItem(HOST_STORAGE_KEY, account.host);
      sessionStorage.setItem(EMAIL_STORAGE_KEY, account.email);
      if (method === 'code') {
        onCodeSent(account);
      }
    },
  });

  return (
    <form noValidate onSubmit={createSubmitHandler(form, request.mutate)}>
      <Stack>
        <Text c="dimmed" ta="center">
          {text.description}
        </Text>
        <TextInput size="md" label={text.host} inputMode="url" autoCapitalize="none" {...form.getInputProps('host')} />
        <TextInput
          size="md"
          label={commonText.email}
          inputMode="email"
          autoComplete="email"
          autoFocus
          {...form.getInputProps('email')}
        />
        <ErrorNotice error={request.isIdle ? ssoError : request.error} />
        <Button type="submit" size="md" loading={request.isPending}>
          {text.continue}
        </Button>
      </Stack>
    </form>
  );
}
