import type { IconGlyphTypes } from '@mattermost/compass-icons/IconGlyphs';

export type IconName = IconGlyphTypes;

export function Icon({ name, size = 18 }: { name: IconName; size?: number }) {
  return <i aria-hidden className={`icon icon-${name}`} style={{ fontSize: size }} />;
}
