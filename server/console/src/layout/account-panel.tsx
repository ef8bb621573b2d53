import { Box, Group, SegmentedControl, Stack, Text, useMantineColorScheme } from '@mantine/core';

import { api } from '@/api/client';
import { useCurrentUser } from '@/api/queries';
import { setAccessToken } from '@/api/session';
import { IconButton } from '@/components/icon-button';
import { LanguageSwitch } from '@/components/language-switch';
import { buildOptions } from '@/forms/options';

import { text } from './text';

/** The token is deleted from the browser even when the server cannot be reached. */
async function signOut(): Promise<void> {
  await Promise.allSettled([api.POST('/auth/sign-out')]);
  setAccessToken(null);
}

export function AccountPanel() {
  const { displayName, email } = useCurrentUser();
  const { colorScheme, setColorScheme } = useMantineColorScheme();

  return (
    <Stack gap={6}>
      <Group gap={4} pl="xs" wrap="nowrap">
        <Box flex={1} miw={0}>
          <Text size="sm" fw={600} truncate>
            {displayName}
          </Text>
          <Text size="xs" c="dimmed" truncate>
            {email}
          </Text>
        </Box>
        <IconButton icon="logout-variant" label={text.signOut} onClick={signOut} />
      </Group>
      <LanguageSwitch />
      <SegmentedControl
        size="xs"
        aria-label={text.theme}
        data={buildOptions(text.themes)}
        value={colorScheme}
        onChange={setColorScheme}
      />
    </Stack>
  );
}
