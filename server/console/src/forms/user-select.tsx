import { Select, type SelectProps } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { api, getData } from '@/api/client';
import { formatError } from '@/components/error-notice';

import { INPUT_DEBOUNCE_MS } from './input-debounce';
import type { Option } from './options';

interface Props extends Pick<SelectProps, 'label' | 'description' | 'error' | 'clearable' | 'flex'> {
  initialOption?: Option;
  excludedUserId?: string;
  readableFolderId?: string;
  /** Receives an empty string when the selection is cleared. */
  onChange(userId: string): void;
}

/** Searches on the server, because an organisation has more users than one page holds. */
export function UserSelect({ initialOption, excludedUserId, readableFolderId, onChange, ...selectProps }: Props) {
  const [selectedOption, setSelectedOption] = useState(initialOption ?? null);
  const [searchText, setSearchText] = useState(initialOption?.label ?? '');
  const [search] = useDebouncedValue(searchText === selectedOption?.label ? '' : searchText, INPUT_DEBOUNCE_MS);
  const { data, error } = useQuery({
    queryKey: ['userOptions', search, readableFolderId],
    queryFn: () => getData(api.GET('/admin/users', { params: { query: { search, readableFolderId } } })),
    placeholderData: keepPreviousData,
  });

  const matchingOptions = (data?.items ?? [])
    .filter(({ id }) => id !== excludedUserId && id !== selectedOption?.value)
    .map(({ id, displayName, email }) => ({ value: id, label: `${displayName} (${email})` }));

  return (
    <Select
      {...selectProps}
      searchable
      error={error ? formatError(error) : selectProps.error}
      data={selectedOption ? [selectedOption, ...matchingOptions] : matchingOptions}
      filter={({ options }) => options}
      value={selectedOption?.value ?? null}
      searchValue={searchText}
      onSearchChange={setSearchText}
      onChange={(userId, option) => {
        setSelectedOption(option);
        onChange(userId ?? '');
      }}
    />
  );
}
