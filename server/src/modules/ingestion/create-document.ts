import { formatInTimeZone } from 'date-fns-tz';
import type { Transaction } from 'sequelize';

import type { Metadata } from '../../contract/field-values.ts';
import { queryRows } from '../../database/connection.ts';
import type { DocumentType } from '../../models/document-type.ts';
import { Document } from '../../models/document.ts';
import type { Environment } from '../../models/environment.ts';
import { Folder } from '../../models/folder.ts';
import type { User } from '../../models/user.ts';
import { publishDocumentChange } from '../../realtime/publish.ts';
import { addDocumentFile } from '../documents/add-document-file.ts';
import type { StoredFile } from '../files/store-file.ts';
import { selectFolderId } from '../folders/folder-rules.ts';
import { indexDocument } from '../search-index/index-document.ts';
import { recordMovementEvent } from '../workflows/record-movement-event.ts';
import { startWorkflow } from '../workflows/stage-transitions.ts';

const DISPLAY_ID_DIGIT_COUNT = 5;

interface NewDocument {
  documentType: DocumentType;
  title: string;
  /** Values that `validateMetadata` returned. */
  metadata: Metadata;
  file: StoredFile;
  /** Files the document in this folder instead of applying the folder rules. */
  folderId?: string;
  /** Creates the document with this status instead of starting the workflow. An import uses `archived`. */
  status?: 'draft' | 'archived';
  createdAt?: Date;
}

async function allocateDisplayId(environment: Environment, createdAt: Date, transaction: Transaction): Promise<string> {
  const year = formatInTimeZone(createdAt, environment.timeZone, 'yyyy');
  const [counter] = await queryRows<{ lastNumber: number }>(
    `INSERT INTO display_id_counters AS counters VALUES ($environmentId, $year, 1)
     ON CONFLICT (environment_id, year) DO UPDATE SET last_number = counters.last_number + 1
     RETURNING last_number AS "lastNumber"`,
    { environmentId: environment.id, year },
    transaction,
  );
  return `DOC-${year}-${String(counter?.lastNumber).padStart(DISPLAY_ID_DIGIT_COUNT, '0')}`;
}

/** Creates a document from a stored file, files it by rule and starts its workflow. */
export async function createDocument(owner: User, input: NewDocument, transaction: Transaction): Promise<Document> {
  const { documentType, title, metadata, file, createdAt = new Date() } = input;
  const isImported = input.status === 'archived';
  const folderId = input.folderId ?? (await selectFolderId(documentType, metadata, transaction));

  const document = await Document.create(
    {
      environmentId: owner.environmentId,
      displayId: await allocateDisplayId(owner.environment, createdAt, transaction),
      title,
      type: documentType.key,
      folderId,
      status: input.status ?? 'draft',
      metadata,
      pageCount: file.pageCount,
      ownerId: owner.id,
      departmentIds: owner.departmentIds,
      createdAt,
      updatedAt: createdAt,
    },
    { transaction },
  );
  document.folder = await Folder.findByPk(folderId, { rejectOnEmpty: true, transaction });
  await addDocumentFile(document, { ...file, kind: 'main', isImported }, transaction);

  if (!input.status) {
    await startWorkflow(document, transaction);
    await document.save({ transaction });
  }
  await indexDocument(document, transaction);
  await recordMovementEvent(owner, document, { action: 'created', at: createdAt }, transaction);
  if (!isImported) {
    await publishDocumentChange(document.id, transaction);
  }
  return document;
}
