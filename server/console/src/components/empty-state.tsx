import { Card, Stack, Text, ThemeIcon } from '@mantine/core';

import { Icon, type IconName } from './icon';

export function EmptyState({ icon, children }: { icon: IconName; children: string }) {
  return (
    <Card p="xl">
      <Stack align="center" gap="sm">
        <ThemeIcon variant="light" size={56} radius="xl">
          <Icon name={icon} size={28} />
        </ThemeIcon>
        <Text c="dimmed" ta="center" maw={440}>
          {children}
        </Text>
      </Stack>
    </Card>
  );
}
