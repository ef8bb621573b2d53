import { Select } from '@mantine/core';
import { useCounter } from '@mantine/hooks';
import type { ComponentType } from 'react';
import { useSearchParams } from 'react-router';

import { useDocumentTypes } from '@/api/queries';
import type { AdminDocumentType } from '@/api/schema';
import { commonText } from '@/i18n/common-text';
import { selectText } from '@/i18n/language';

import { EmptyState } from './empty-state';
import { Page } from './page';

const text = selectText({
  en: { empty: 'Create a document type first. Each type has its own folder rules and workflow.' },
  uk: { empty: 'Спершу створіть тип документа. Кожен тип має власні правила папок і маршрут.' },
});

export interface DocumentTypeEditorProps {
  documentType: AdminDocumentType;
  onReset(): void;
}

interface Props {
  title: string;
  description: string;
  Editor: ComponentType<DocumentTypeEditorProps>;
}

/** A page that edits one part of the document type named by the `type` search parameter. */
export function DocumentTypePage({ Editor, ...pageProps }: Props) {
  const documentTypes = useDocumentTypes();
  const [searchParams, setSearchParams] = useSearchParams();
  const [resetCount, { increment: resetEditor }] = useCounter();
  const documentType = documentTypes.find(({ key }) => key === searchParams.get('type')) ?? documentTypes[0];

  if (!documentType) {
    return (
      <Page {...pageProps}>
        <EmptyState icon="file-text-outline">{text.empty}</EmptyState>
      </Page>
    );
  }
  return (
    <Page {...pageProps}>
      <Select
        label={commonText.documentType}
        maw={360}
        data={documentTypes.map(({ key, name }) => ({ value: key, label: name }))}
        value={documentType.key}
        onChange={(type) => type && setSearchParams({ type })}
      />
      <Editor key={`${documentType.id}:${resetCount}`} documentType={documentType} onReset={resetEditor} />
    </Page>
  );
}
