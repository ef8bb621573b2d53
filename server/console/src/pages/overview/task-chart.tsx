import { Box, Card, ColorSwatch, Group, Stack, Text } from '@mantine/core';

import type { StageTaskCount } from '@/api/schema';
import { CaptionedText } from '@/components/captioned-text';
import { formatNumber } from '@/i18n/format';

import { text } from './text';

const OVERDUE_COLOR = 'var(--mantine-color-error)';
const ON_TIME_COLOR = 'var(--mantine-primary-color-filled)';

function LegendItem({ color, label }: { color: string; label: string }) {
  return (
    <Group gap={6} fz="xs">
      <ColorSwatch color={color} size={10} radius={2} withShadow={false} />
      {label}
    </Group>
  );
}

/** A stacked bar for each stage. The counts are also written out, so the bars are hidden from screen readers. */
export function TaskChart({ stages }: { stages: StageTaskCount[] }) {
  const maxTaskCount = Math.max(...stages.map(({ openTaskCount }) => openTaskCount));
  const getBarWidth = (taskCount: number) => `${(100 * taskCount) / maxTaskCount}%`;

  return (
    <Card>
      <Stack component="ul" gap="sm" m={0} p={0} fz="sm">
        {stages.map(({ documentTypeName, stageName, openTaskCount, overdueTaskCount }, index) => (
          <Group key={index} component="li" gap="4px 16px">
            <Box w={{ base: '100%', sm: 200 }}>
              <CaptionedText caption={documentTypeName}>{stageName}</CaptionedText>
            </Box>
            <Group
              aria-hidden
              flex={1}
              gap={0}
              wrap="nowrap"
              bdrs="sm"
              bg="var(--grouped-background)"
              style={{ overflow: 'hidden' }}
            >
              <Box h={20} w={getBarWidth(overdueTaskCount)} bg={OVERDUE_COLOR} />
              <Box h={20} w={getBarWidth(openTaskCount - overdueTaskCount)} bg={ON_TIME_COLOR} />
            </Group>
            <Group w={150} gap="xs" wrap="nowrap">
              <Text size="sm" fw={600} miw={20}>
                {formatNumber(openTaskCount)}
              </Text>
              {overdueTaskCount > 0 && (
                <Text size="xs" c={OVERDUE_COLOR}>
                  {text.overdueCount(formatNumber(overdueTaskCount))}
                </Text>
              )}
            </Group>
          </Group>
        ))}
      </Stack>
      <Group justify="center" gap="lg" mt="md">
        <LegendItem color={OVERDUE_COLOR} label={text.overdue} />
        <LegendItem color={ON_TIME_COLOR} label={text.onTime} />
      </Group>
    </Card>
  );
}
