import { Center, Loader } from '@mantine/core';

import { commonText } from '@/i18n/common-text';

export function Spinner() {
  return (
    <Center p="xl">
      <Loader role="progressbar" aria-label={commonText.loading} />
    </Center>
  );
}
