import { Anchor } from '@mantine/core';

export function LinkButton(props: { onClick(): void; children: string }) {
  return <Anchor {...props} component="button" type="button" size="sm" fw={600} ta="start" miw={0} maw="100%" />;
}
