import { Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

interface Props {
  title: string;
  description?: string;
  headingLevel?: 2 | 3;
  children: ReactNode;
}

export function Section({ title, description, headingLevel = 2, children }: Props) {
  return (
    <Stack component="section" aria-label={title} gap="sm" mt={headingLevel === 3 ? 'xs' : 0}>
      <div>
        <Title order={headingLevel}>{title}</Title>
        {description && (
          <Text c="dimmed" size="sm">
            {description}
          </Text>
        )}
      </div>
      {children}
    </Stack>
  );
}
