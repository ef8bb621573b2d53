import { describe, expect, it } from 'vitest';

import { CONTRACT_FIELDS, createFolder, createFolderRule, createOrganisation } from '../../../test/factories.ts';
import { matchesCondition, selectFolderId } from './folder-rules.ts';

describe('matchesCondition', () => {
  it.each([
    ['contractNumber', 'к–118', 'contains', 'K-', true],
    ['contractNumber', 'K-118', 'eq', ' к-118 ', true],
    ['contractNumber', 'A-118', 'contains', 'K-', false],
    ['contractNumber', 'к–300', 'gt', 'K-200', true],
    ['contractNumber', 'K-100', 'gt', 'к-200', false],
    ['counterparty', 'Рівне', 'lt', 'Сокіл', true],
    ['amount', 9, 'lt', '100', true],
    ['amount', 1000.2, 'eq', '1 000,20', true],
    ['amount', 100, 'gt', '100', false],
    ['amount', undefined, 'lt', '100', false],
    ['signedOn', '2025-03-02', 'gt', '01.03.2025', true],
  ])('evaluates %s = %j with %s %j as %s', (field, actualValue, op, value, expected) => {
    expect(matchesCondition({ field, op, value }, CONTRACT_FIELDS, { [field]: actualValue })).toBe(expected);
  });
});

describe('selectFolderId', () => {
  it('selects the matching rule with the lowest priority value', async () => {
    const { environment, documentType } = await createOrganisation();
    const expectedFolder = await createFolder(environment);
    await createFolderRule(documentType, await createFolder(environment), { priority: 10 });
    await createFolderRule(documentType, expectedFolder, { priority: 2 });

    expect(await selectFolderId(documentType, {})).toBe(expectedFolder.id);
  });

  it('skips a rule when one of its conditions fails', async () => {
    const { environment, documentType } = await createOrganisation();
    const conditions = [
      { field: 'contractNumber', op: 'contains', value: 'K-' },
      { field: 'amount', op: 'gt', value: '100' },
    ];
    await createFolderRule(documentType, await createFolder(environment), { conditions });

    expect(await selectFolderId(documentType, { contractNumber: 'K-1', amount: 9 })).toBe(documentType.defaultFolderId);
  });
});
