import type { CsvEncoding } from '@contract/csv-encodings';
import { Button, FileInput, Group, Select } from '@mantine/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { Suspense, useState } from 'react';
import { useNavigate } from 'react-router';

import { api, getData } from '@/api/client';
import { useWrite } from '@/api/use-write';
import { EmptyState } from '@/components/empty-state';
import { ErrorNotice } from '@/components/error-notice';
import { Icon } from '@/components/icon';
import { Page } from '@/components/page';
import { Spinner } from '@/components/spinner';
import { buildOptions } from '@/forms/options';

import { ImportPreview } from './import-preview';
import { text } from './text';

const TEMPLATE_URL = `data:text/csv;charset=utf-8,${encodeURIComponent('\uFEFFemail,name,roles,departments,language\n')}`;

/** OpenAPI types a binary part as a string, so the serializer puts the file in its place. */
function getMultipartOptions<Fields extends Record<string, string>>(file: File, fields: Fields) {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.set(name, value));
  formData.set('file', file);
  return { body: { ...fields, file: file.name }, bodySerializer: () => formData };
}

export function UserImportPage() {
  const navigate = useNavigate();
  const [file, setFile] = useState<File | null>(null);
  const [encoding, setEncoding] = useState<CsvEncoding>('utf-8');

  const {
    data: preview,
    error,
    isLoading,
  } = useQuery({
    queryKey: ['userImportPreview', file?.name, file?.size, file?.lastModified, encoding],
    queryFn: file
      ? () => getData(api.POST('/admin/user-import/preview', getMultipartOptions(file, { encoding })))
      : skipToken,
    // The import applies the preview that the administrator has read, so it must not change unnoticed.
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
  const write = useWrite(
    (input: { file: File; checksum: string }) =>
      getData(api.POST('/admin/user-import', getMultipartOptions(input.file, { encoding, checksum: input.checksum }))),
    { successMessage: text.imported, onSuccess: () => navigate('/users') },
  );

  const templateLink = (
    <Button
      component="a"
      href={TEMPLATE_URL}
      download="users.csv"
      variant="default"
      leftSection={<Icon name="download-outline" />}
    >
      {text.template}
    </Button>
  );

  return (
    <Page title={text.title} description={text.description} actions={templateLink}>
      <Group gap="sm" maw={700}>
        <FileInput
          flex="2 1 240px"
          label={text.file}
          placeholder={text.chooseFile}
          accept=".csv,.tsv,.txt"
          leftSection={<Icon name="paperclip" />}
          // Without the reset, choosing the same file after correcting it raises no change event.
          fileInputProps={{ onClick: (event) => (event.currentTarget.value = '') }}
          onChange={setFile}
        />
        <Select
          flex="1 1 200px"
          label={text.encoding}
          data={buildOptions(text.encodings)}
          value={encoding}
          onChange={(value) => value && setEncoding(value)}
        />
      </Group>
      {!file && <EmptyState icon="account-multiple-plus-outline">{text.empty}</EmptyState>}
      {isLoading && <Spinner />}
      <ErrorNotice error={error ?? (write.variables?.file === file && write.error)} />
      <Suspense fallback={<Spinner />}>
        {file && preview && (
          <ImportPreview
            preview={preview}
            isImporting={write.isPending}
            onImport={() => write.mutate({ file, checksum: preview.checksum })}
          />
        )}
      </Suspense>
    </Page>
  );
}
