import { keepPreviousData, useInfiniteQuery, useSuspenseQuery, type QueryKey } from '@tanstack/react-query';

import { api, getData } from './client';
import { buildFolderTree } from './folder-tree';

export function useCurrentUser() {
  return useSuspenseQuery({ queryKey: ['me'], queryFn: () => getData(api.GET('/me')) }).data;
}

export function useRoles() {
  return useSuspenseQuery({ queryKey: ['roles'], queryFn: () => getData(api.GET('/admin/roles')) }).data.items;
}

export function useDepartments() {
  const queryFn = () => getData(api.GET('/admin/departments'));
  return useSuspenseQuery({ queryKey: ['departments'], queryFn }).data.items;
}

export function useFolders() {
  const queryFn = async () => buildFolderTree((await getData(api.GET('/admin/folders'))).items);
  return useSuspenseQuery({ queryKey: ['folders'], queryFn }).data;
}

export function useDocumentTypes() {
  const queryFn = () => getData(api.GET('/admin/document-types'));
  return useSuspenseQuery({ queryKey: ['documentTypes'], queryFn }).data.items;
}

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  getPage: (cursor: string | undefined) => Promise<{ items: Item[]; nextCursor: string | null }>,
) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => getPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });
}
