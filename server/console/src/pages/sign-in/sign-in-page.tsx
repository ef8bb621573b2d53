import { Center, Stack, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { useState } from 'react';

import logoUrl from '@/assets/logo.svg';
import { LanguageSwitch } from '@/components/language-switch';

import { AccountForm } from './account-form';
import { CodeForm } from './code-form';
import type { Account } from './sign-in-requests';
import { text } from './text';

export function SignInPage() {
  const [account, setAccount] = useState<Account>();
  useDocumentTitle(text.title);

  return (
    <Center component="main" mih="100dvh" p="md">
      <Stack w="100%" maw={400} gap="xs">
        <Stack align="center">
          <img src={logoUrl} alt="" width={64} height={64} />
          <Title order={1}>{text.title}</Title>
        </Stack>
        {account ? (
          <CodeForm account={account} onChangeAccount={() => setAccount(undefined)} />
        ) : (
          <AccountForm onCodeSent={setAccount} />
        )}
        <Center mt="lg">
          <LanguageSwitch />
        </Center>
      </Stack>
    </Center>
  );
}
