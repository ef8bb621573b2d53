import { isValidHost, normalizeHost } from '@contract/sign-in-input';
import { Button, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';

import { ErrorNotice } from '@/components/error-notice';
import { createSubmitHandler } from '@/forms/submit-form';
import { validateEmail } from '@/forms/validators';
import { commonText } from '@/i18n/common-text';

import { startSignIn, type Account } from './sign-in-requests';
import { text } from './text';

const HOST_STORAGE_KEY = 'paraph.host';

export function AccountForm({ onCodeSent }: { onCodeSent(account: Account): void }) {
  const form = useForm<Account>({
    initialValues: { host: localStorage.getItem(HOST_STORAGE_KEY) ?? location.host, email: '' },
    validate: { host: (host) => (isValidHost(normalizeHost(host)) ? null : text.invalidHost), email: validateEmail },
  });
  const request = useMutation({
    mutationFn: startSignIn,
    onSuccess(_response, account) {
      localStorage.setItem(HOST_STORAGE_KEY, account.host);
      onCodeSent(account);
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
        <ErrorNotice error={request.error} />
        <Button type="submit" size="md" loading={request.isPending}>
          {text.continue}
        </Button>
      </Stack>
    </form>
  );
}
