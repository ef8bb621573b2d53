import { Button, Group, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';

import { ErrorNotice } from '@/components/error-notice';
import { createSubmitHandler } from '@/forms/submit-form';
import { validateRequired } from '@/forms/validators';

import { startSignIn, verifySignIn, type Account } from './sign-in-requests';
import { text } from './text';

export function CodeForm({ account, onChangeAccount }: { account: Account; onChangeAccount(): void }) {
  const form = useForm({ initialValues: { code: '' }, validate: { code: validateRequired } });
  const verification = useMutation({
    mutationFn: ({ code }: { code: string }) => verifySignIn({ ...account, code: code.replace(/\s/g, '') }),
  });
  const resend = useMutation({ mutationFn: () => startSignIn(account), onMutate: verification.reset });

  return (
    <form noValidate onSubmit={createSubmitHandler(form, verification.mutate)}>
      <Stack>
        <Text c="dimmed" ta="center" role="status">
          {resend.isSuccess ? text.resent : text.codeSent(account.email)}
        </Text>
        <TextInput
          size="md"
          label={text.code}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          {...form.getInputProps('code')}
        />
        <ErrorNotice error={verification.error ?? resend.error} />
        <Button type="submit" size="md" loading={verification.isPending}>
          {text.signIn}
        </Button>
        <Group justify="center" gap={4}>
          <Button variant="subtle" loading={resend.isPending} onClick={() => resend.mutate()}>
            {text.resend}
          </Button>
          <Button variant="subtle" onClick={onChangeAccount}>
            {text.changeAccount}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
