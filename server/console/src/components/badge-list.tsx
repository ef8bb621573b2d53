import { Badge, Group, Text } from '@mantine/core';

export function BadgeList({ labels, emptyLabel = '—' }: { labels: string[]; emptyLabel?: string }) {
  if (labels.length === 0) {
    return (
      <Text size="sm" c="dimmed">
        {emptyLabel}
      </Text>
    );
  }
  return (
    <Group gap={4}>
      {labels.map((label, index) => (
        <Badge key={index} color="gray" title={label}>
          {label}
        </Badge>
      ))}
    </Group>
  );
}
