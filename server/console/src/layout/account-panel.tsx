import { Box, Group, SegmentedControl, Stack, Text, useMantineColorScheme } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';

import { api } from '@/api/client';
import { useCurrentUser } from '@/api/queries';
import { setSession } from '@/api/session';
import { IconButton } from '@/components/icon-button';
import { LanguageSwitch } from '@/components/language-switch';
import { DiscardDialog } from '@/forms/discard-dialog';
import { buildOptions } from '@/forms/options';
import { hasUnsavedInput } from '@/forms/unsaved-input';

import { text } from './text';

/** The token is deleted from the browser even when the server cannot be reached. */
async function signOut(): Promise<void> {
  await Promise.allSettled([api.POST('/auth/sign-out')]);
  setSession(null);
}

export function AccountPanel() {
  const { displayName, email } = useCurrentUser();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const [isDiscardOpen, discardDialog] = useDisclosure();
  const requestSignOut = () => (hasUnsavedInput() ? discardDialog.open() : signOut());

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
        <IconButton icon="logout-variant" label={text.signOut} onClick={requestSignOut} />
      </Group>
      <LanguageSwitch />
      <SegmentedControl
        size="xs"
        aria-label={text.theme}
        data={buildOptions(text.themes)}
        value={colorScheme}
        onChange={setColorScheme}
      />
      {isDiscardOpen && <DiscardDialog onDiscard={signOut} onClose={discardDialog.close} />}
    </Stack>
  );
}
