import { formatInTimeZone } from 'date-fns-tz';

import type { FieldDefinition, FieldValue } from '../../../contract/field-values.ts';
import type { DocumentType } from '../../../models/document-type.ts';
import type { Environment } from '../../../models/environment.ts';
import type { DocumentChange } from '../../../models/movement-event.ts';
import type { Language } from '../../../models/user.ts';
import type { PdfTable, TablePdf } from '../../files/render-table-pdf.ts';
import type { getDocumentDetail } from '../get-document-detail.ts';
import { SHEET_TEXTS, type SheetTexts } from './sheet-texts.ts';

const LABEL_COLUMN_WIDTH = 110;

type DocumentDetail = Awaited<ReturnType<typeof getDocumentDetail>>;
type TimelineEvent = DocumentDetail['movementEvents'][number];

interface SheetInput {
  document: DocumentDetail;
  documentType: DocumentType;
  finalApproval: TimelineEvent;
  environment: Environment;
  language: Language;
}

interface SheetContext extends SheetInput {
  texts: SheetTexts;
  formatTime(time: Date | string): string;
}

/** Line breaks in a value could imitate another entry or make a row taller than a page. */
function joinLines(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ');
}

function formatFieldValue({ dataType }: FieldDefinition, value: FieldValue, texts: SheetTexts): string {
  if (typeof value === 'number') {
    const minimumFractionDigits = Number.isInteger(value) ? 0 : 2;
    return value.toLocaleString(texts.locale, { minimumFractionDigits, maximumFractionDigits: 15 });
  }
  return dataType === 'date' ? formatInTimeZone(new Date(value), 'UTC', texts.datePattern) : value;
}

/** An approval does not cover a field that is editable, or that was edited while it was, so both are left out. */
function buildDocumentTable({ document, documentType, finalApproval, texts, formatTime }: SheetContext): PdfTable {
  const laterEvents = document.movementEvents.slice(document.movementEvents.indexOf(finalApproval));
  const editedFieldKeys = laterEvents.flatMap(({ changes }) => changes.map((change) => change.field?.key));
  const fieldRows = documentType.fields.flatMap((field) => {
    const value = document.metadata[field.key];
    const isCovered = value !== undefined && !field.editableAfterApproval && !editedFieldKeys.includes(field.key);
    return isCovered ? [[field.label, formatFieldValue(field, value, texts)]] : [];
  });
  const rows = [
    [texts.documentTitle, document.title],
    [texts.type, documentType.name],
    ...fieldRows,
    [texts.owner, document.ownerName],
    [texts.approvedAt, formatTime(finalApproval.at)],
  ];
  return {
    heading: texts.document,
    columnWidths: [LABEL_COLUMN_WIDTH, '*'],
    rows: rows.map((cells) => ({ cells: cells.map(joinLines) })),
  };
}

function getChangeLabel({ subject, field }: DocumentChange, texts: SheetTexts): string | undefined {
  const { documentTitle: title, type, mainFile, attachment } = texts;
  return { title, type, attachment, main_file: mainFile, field: field?.label }[subject];
}

function describeEvent(event: TimelineEvent, texts: SheetTexts): string {
  const details = [
    [texts.recipient, [event.targetUserName, event.targetStageName].filter(Boolean).join(', ')],
    [texts.changed, event.changes.map((change) => getChangeLabel(change, texts)).join(', ')],
    [texts.note, event.note],
  ];
  return details.flatMap(([label, text]) => (text ? `${label}: ${joinLines(text)}` : [])).join('\n');
}

/** Lists every round up to the final approval. A move is not a decision and changes no content. */
function buildDecisionTable({ document, finalApproval, texts, formatTime }: SheetContext): PdfTable {
  const events = document.movementEvents.slice(0, document.movementEvents.indexOf(finalApproval) + 1);
  const rows = events.flatMap((event) => {
    const { action, actorName, onBehalfOf, stageName } = event;
    if (action === 'moved') {
      return [];
    }
    const person = onBehalfOf ? `${actorName} (${texts.onBehalfOf} ${onBehalfOf.displayName})` : actorName;
    return {
      cells: [stageName ?? '—', person, texts.actions[action], formatTime(event.at)].map(joinLines),
      warning: event.isChangedAfterApproval ? texts.changedAfterApproval : undefined,
      note: describeEvent(event, texts),
    };
  });
  const columnWidths = [LABEL_COLUMN_WIDTH, '*' as const, 100, 110];
  return { heading: texts.decisions, columnLabels: texts.decisionColumns, columnWidths, rows };
}

function buildFileTable({ document, texts }: SheetContext): PdfTable {
  const rows = document.files.map(({ kind, fileName, byteCount, sha256 }) => {
    const lines = [fileName, `${texts.byteCount}: ${byteCount.toLocaleString(texts.locale)}`, 'SHA-256:', sha256];
    return { cells: [kind === 'main' ? texts.mainFile : texts.attachment, lines.map(joinLines).join('\n')] };
  });
  return { heading: texts.files, columnWidths: [LABEL_COLUMN_WIDTH, '*'], rows };
}

export function buildApprovalSheet(input: SheetInput): TablePdf {
  const { document, environment, language } = input;
  const texts = SHEET_TEXTS[language];
  const formatTime = (time: Date | string) =>
    formatInTimeZone(time, environment.timeZone, `${texts.datePattern} HH:mm`);
  const context = { ...input, texts, formatTime };

  return {
    language,
    title: texts.title,
    subtitle: joinLines(`${document.displayId} · ${environment.name}`),
    tables: [buildDocumentTable(context), buildDecisionTable(context), buildFileTable(context)],
    closingNotes: [
      texts.checksumNote,
      `${texts.generated}: ${formatTime(new Date())}. ${texts.timeZone}: ${environment.timeZone}.`,
      texts.disclaimer,
    ],
    footer: `${texts.title} · ${document.displayId}`,
  };
}
