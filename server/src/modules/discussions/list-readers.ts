import { z } from 'zod';

import { getReaderCondition } from '../../access/folder-access.ts';
import type { Page, PageQuery } from '../../http/pagination.ts';
import type { Document } from '../../models/document.ts';
import { searchUsers } from '../users/search-users.ts';

export const readerSchema = z
  .object({ id: z.uuid(), displayName: z.string(), email: z.string() })
  .meta({ id: 'Reader' });

export async function listReaders(
  document: Document,
  { query, ...pageQuery }: PageQuery & { query: string },
): Promise<Page<z.infer<typeof readerSchema>>> {
  const page = await searchUsers([getReaderCondition(document.folder)], query, pageQuery);
  return { ...page, items: page.items.map(({ id, displayName, email }) => ({ id, displayName, email })) };
}
