import { SegmentedControl } from '@mantine/core';

import { buildOptions } from '@/forms/options';
import { commonText } from '@/i18n/common-text';
import { changeLanguage, language, LANGUAGE_NAMES } from '@/i18n/language';

export function LanguageSwitch() {
  return (
    <SegmentedControl
      size="xs"
      aria-label={commonText.language}
      data={buildOptions(LANGUAGE_NAMES)}
      value={language}
      onChange={changeLanguage}
    />
  );
}
