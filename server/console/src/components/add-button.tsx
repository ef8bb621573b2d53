import { Button, type ButtonProps } from '@mantine/core';

import { Icon } from './icon';

interface Props extends Pick<ButtonProps, 'variant' | 'disabled' | 'children'> {
  onClick(): void;
}

export function AddButton(props: Props) {
  return <Button variant="light" w="fit-content" leftSection={<Icon name="plus" />} {...props} />;
}
