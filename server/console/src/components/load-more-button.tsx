import { Button } from '@mantine/core';

import { commonText } from '@/i18n/common-text';

export function LoadMoreButton(props: { loading?: boolean; onClick(): void }) {
  return (
    <Button variant="default" mx="auto" {...props}>
      {commonText.loadMore}
    </Button>
  );
}
