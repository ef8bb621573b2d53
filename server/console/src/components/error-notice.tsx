import { Alert, Anchor, Button, List } from '@mantine/core';

import { RequestError } from '@/api/client';
import { commonText, pageTitles } from '@/i18n/common-text';
import { errorText } from '@/i18n/error-text';
import { selectText } from '@/i18n/language';

import { Icon } from './icon';

const messagesByCode: Partial<Record<RequestError['code'], string>> = errorText;

/** Keyed by the `details` of a `record_in_use` error. */
const usageLabels = {
  ...pageTitles,
  ...selectText({ en: { documents: 'Documents' }, uk: { documents: 'Документи' } }),
};

const text = selectText({
  en: { openSignIn: 'Open sign-in in a new tab' },
  uk: { openSignIn: 'Увійти в новій вкладці' },
});

export function formatError(error: unknown): string {
  return (error instanceof RequestError && messagesByCode[error.code]) || errorText.internal_error;
}

export function ErrorNotice({ error, onRetry }: { error: unknown; onRetry?(): void }) {
  if (!error) {
    return null;
  }
  const { code, details } = error instanceof RequestError ? error : new RequestError('internal_error');
  const usages = Object.entries(usageLabels).filter(([kind]) => details?.subject && details[kind]);

  return (
    <Alert color="red" icon={<Icon name="alert-circle-outline" size={20} />}>
      {formatError(error)} <strong>{details?.subject}</strong>
      {usages.length > 0 && (
        <List size="sm" mt="xs">
          {usages.map(([kind, label]) => (
            <List.Item key={kind}>
              {label}: {details?.[kind]}
            </List.Item>
          ))}
        </List>
      )}
      {code === 'unauthenticated' && (
        <Anchor display="block" href={import.meta.env.BASE_URL} target="_blank" size="sm" fw={600} mt={4}>
          {text.openSignIn}
        </Anchor>
      )}
      {onRetry && (
        <Button display="block" variant="default" size="xs" mt="xs" onClick={() => onRetry()}>
          {commonText.retry}
        </Button>
      )}
    </Alert>
  );
}
