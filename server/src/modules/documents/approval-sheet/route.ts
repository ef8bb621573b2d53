import { z } from 'zod';

import { ApiError } from '../../../errors.ts';
import { defineRoute } from '../../../http/define-route.ts';
import { idParamsSchema } from '../../../http/schemas.ts';
import { DocumentType } from '../../../models/document-type.ts';
import { LANGUAGES, type Language, type User } from '../../../models/user.ts';
import { recordAuditEvent } from '../../audit/record-audit-event.ts';
import { runFileTask } from '../../files/run-file-task.ts';
import { getDocumentDetail } from '../get-document-detail.ts';
import { buildApprovalSheet } from './build-approval-sheet.ts';

async function renderApprovalSheet(user: User, documentId: string, language: Language) {
  const { environment, environmentId } = user;
  const document = await getDocumentDetail(user, documentId);
  const status = document.archivedFromStatus ?? document.status;
  const finalApproval = document.movementEvents.findLast(({ action }) => action === 'approved');
  if (status !== 'approved' || !finalApproval) {
    throw new ApiError('status_conflict', `status must be approved, received ${status}`);
  }

  const documentType = await DocumentType.findOne({
    where: { environmentId, key: document.type },
    rejectOnEmpty: true,
  });
  const sheet = buildApprovalSheet({ document, documentType, finalApproval, environment, language });
  return { displayId: document.displayId, content: Buffer.from(await runFileTask('renderTablePdf', sheet)) };
}

export const approvalSheetRoute = defineRoute({
  operationId: 'getApprovalSheet',
  summary: 'Returns the approval sheet of an approved document, also once it is archived',
  method: 'get',
  path: '/documents/:id/approval-sheet',
  access: 'user',
  params: idParamsSchema,
  query: z.object({ language: z.enum(LANGUAGES).optional().meta({ description: "The default is the user's" }) }),
  rawContentType: 'application/pdf',
  async handle({ user, params, query, response }) {
    const { displayId, content } = await renderApprovalSheet(user, params.id, query.language ?? user.language);
    await recordAuditEvent(user, {
      category: 'download',
      action: 'approval_sheet_downloaded',
      documentDisplayId: displayId,
    });
    response.attachment(`${displayId}-approval-sheet.pdf`).send(content);
  },
});
