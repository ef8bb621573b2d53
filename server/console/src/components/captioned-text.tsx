import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

export function CaptionedText({ caption, children }: { caption: ReactNode; children: ReactNode }) {
  return (
    <>
      <div>{children}</div>
      <Text size="xs" c="dimmed">
        {caption}
      </Text>
    </>
  );
}
