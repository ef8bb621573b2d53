import { ActionIcon, type ActionIconProps } from '@mantine/core';

import { Icon, type IconName } from './icon';

interface Props extends Pick<ActionIconProps, 'disabled' | 'mt'> {
  icon: IconName;
  label: string;
  onClick(): void;
}

export function IconButton({ icon, label, ...buttonProps }: Props) {
  return (
    <ActionIcon
      {...buttonProps}
      variant="subtle"
      color="gray"
      size={36}
      bg={buttonProps.disabled ? 'none' : undefined}
      aria-label={label}
      title={label}
    >
      <Icon name={icon} />
    </ActionIcon>
  );
}
