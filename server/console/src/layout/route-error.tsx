import { Container } from '@mantine/core';
import { useRouteError } from 'react-router';

import { ErrorNotice } from '@/components/error-notice';

export function RouteError() {
  return (
    <Container size="xs" py="xl">
      <ErrorNotice error={useRouteError()} onRetry={() => location.reload()} />
    </Container>
  );
}
