import type { FieldDefinition } from '../../src/contract/field-values.ts';
import type { StageDefinition } from '../../src/modules/workflows/create-workflow-revision.ts';

export const DEMO_HOST = 'demo.paraph.test';

export const DEMO_ROLES = {
  employee: 'Employee',
  member: 'Document clerk',
  legal: 'Legal counsel',
  finance: 'Accountant',
  director: 'Director',
  hr: 'HR manager',
};

export const DEMO_USERS = [
  { login: 'member', displayName: 'Olena Kovalenko', roles: ['employee', 'member'], department: 'Procurement' },
  { login: 'legal', displayName: 'Andrii Melnyk', roles: ['legal'], department: 'Legal' },
  { login: 'legal2', displayName: 'Sofiia Tkachenko', roles: ['legal'], department: 'Legal' },
  { login: 'director', displayName: 'Iryna Bondar', roles: ['director'], department: 'Management' },
  { login: 'finance', displayName: 'Taras Shevchuk', roles: ['finance'], department: 'Finance' },
  { login: 'hr', displayName: 'Nataliia Kravets', roles: ['hr'], department: 'People' },
  { login: 'admin', displayName: 'Dmytro Lysenko', roles: ['employee'], department: 'IT', isAdministrator: true },
  { login: 'new', displayName: 'Maksym Oliinyk', roles: ['employee'], department: 'Procurement' },
  { login: 'disabled', displayName: 'Petro Savchenko', roles: ['employee'], department: 'IT', active: false },
];

const CONTRACT_ACCESS = { allowedRoles: ['member', 'legal', 'director'], writeRoles: ['member', 'legal'] };

export const DEMO_FOLDERS: { name: string; parent?: string; allowedRoles: string[]; writeRoles: string[] }[] = [
  { name: 'Contracts', ...CONTRACT_ACCESS },
  { name: 'Key contracts', parent: 'Contracts', ...CONTRACT_ACCESS },
  { name: 'Invoices', allowedRoles: ['member', 'legal', 'director', 'finance'], writeRoles: ['member', 'finance'] },
  { name: 'Letters', allowedRoles: ['member'], writeRoles: ['member'] },
  { name: 'Leave requests', allowedRoles: ['member', 'hr'], writeRoles: ['member'] },
  { name: 'Personnel', allowedRoles: ['hr'], writeRoles: ['hr'] },
  { name: 'Policies', allowedRoles: ['employee'], writeRoles: [] },
];

function defineField(key: string, label: string, overrides: Partial<FieldDefinition> = {}): FieldDefinition {
  const flags = { required: false, showInList: false, editableAfterApproval: false };
  return { key, label, dataType: 'text', options: [], ...flags, ...overrides };
}

const COUNTERPARTY_FIELD = defineField('counterparty', 'Counterparty', { showInList: true });
const AMOUNT_FIELD = defineField('amount', 'Amount', { dataType: 'number', showInList: true });
const DIRECTOR_STAGE = { name: 'Director approval', assigneeRole: 'director', dueHours: 48, allowOwnerApproval: true };

interface DemoDocumentType {
  key: string;
  name: string;
  defaultFolder: string;
  fields: FieldDefinition[];
  stages?: StageDefinition[];
}

export const DEMO_DOCUMENT_TYPES: DemoDocumentType[] = [
  {
    key: 'contract',
    name: 'Contract',
    defaultFolder: 'Contracts',
    fields: [
      defineField('contractNumber', 'Contract number', { required: true }),
      COUNTERPARTY_FIELD,
      AMOUNT_FIELD,
      defineField('signedOn', 'Signed on', { dataType: 'date', editableAfterApproval: true }),
    ],
    stages: [
      { name: 'Legal review', assigneeRole: 'legal', dueHours: 72, nextStageIndexes: [1] },
      { ...DIRECTOR_STAGE, nextStageIndexes: [] },
    ],
  },
  {
    key: 'invoice',
    name: 'Invoice',
    defaultFolder: 'Invoices',
    fields: [COUNTERPARTY_FIELD, { ...AMOUNT_FIELD, required: true }, defineField('contractNumber', 'Contract number')],
    stages: [
      { name: 'Finance check', assigneeRole: 'finance', dueHours: 48, nextStageIndexes: [1, 2] },
      { name: 'Legal review', assigneeRole: 'legal', dueHours: 48, nextStageIndexes: [2] },
      { ...DIRECTOR_STAGE, nextStageIndexes: [0] },
    ],
  },
  {
    key: 'leave_request',
    name: 'Leave request',
    defaultFolder: 'Leave requests',
    fields: [
      defineField('startsOn', 'First day', { dataType: 'date', required: true, showInList: true }),
      defineField('dayCount', 'Days', { dataType: 'number', showInList: true }),
      defineField('leaveKind', 'Kind of leave', { dataType: 'enum', options: ['Annual', 'Unpaid', 'Study'] }),
    ],
    stages: [{ name: 'HR approval', assigneeRole: 'hr', dueHours: 72, nextStageIndexes: [] }],
  },
  { key: 'letter', name: 'Letter', defaultFolder: 'Letters', fields: [COUNTERPARTY_FIELD] },
];
