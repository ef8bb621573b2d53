import { Op } from 'sequelize';

import { Document } from '../../models/document.ts';

const BATCH_SIZE = 500;

export type DocumentReference = Pick<Document, 'id' | 'displayId'>;

/** Yields every document of an environment in `displayId` order, with one batch in memory. */
export async function* iterateDocuments(environmentId: string): AsyncGenerator<DocumentReference> {
  let previousDisplayId: string | undefined = '';
  while (previousDisplayId !== undefined) {
    const documents: DocumentReference[] = await Document.findAll({
      attributes: ['id', 'displayId'],
      where: { environmentId, displayId: { [Op.gt]: previousDisplayId } },
      order: ['displayId'],
      limit: BATCH_SIZE,
      raw: true,
    });
    yield* documents;
    previousDisplayId = documents.at(-1)?.displayId;
  }
}
