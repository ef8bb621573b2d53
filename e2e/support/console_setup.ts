import {expect} from '@playwright/test';

import {clickButton, expectNoSeriousViolations, fillInputs, openConsolePage, saveForm, selectOptions} from './console';

export async function addRole(page, name, key) {
    await openConsolePage(page, 'Roles');
    await clickButton(page, 'Add role');
    await fillInputs(page, {Name: name, Key: key});
    await saveForm(page);
}

export async function addUser(page, {name, email, role}) {
    await openConsolePage(page, 'Users');
    await clickButton(page, 'Add user');
    await fillInputs(page, {'Full name': name, 'Work email': email});
    await selectOptions(page, 'Roles', role);
    await expectNoSeriousViolations(page);
    await saveForm(page);
}

export async function importUsers(page, csvText) {
    await openConsolePage(page, 'Users');
    await page.getByRole('link', {name: 'Import CSV'}).click();
    const file = {name: 'users.csv', mimeType: 'text/csv', buffer: Buffer.from(csvText)};
    await page.locator('input[type=file]').setInputFiles(file);
    await expect(page.getByRole('heading', {name: 'Preview'})).toBeVisible();
    await expectNoSeriousViolations(page);
    await clickButton(page, 'Import');
    await expect(page.getByRole('heading', {level: 1})).toHaveText('Users');
}

export async function addFolder(page, name, readerRoles) {
    await openConsolePage(page, 'Folders');
    await clickButton(page, 'Add folder');
    await fillInputs(page, {Name: name});
    await selectOptions(page.getByRole('region', {name: 'Read access'}), 'Roles', ...readerRoles);
    await expect(page.getByText(/^Gain access/)).toBeVisible();
    await expectNoSeriousViolations(page);
    await saveForm(page);
}

export async function addInvoiceType(page, defaultFolder) {
    await openConsolePage(page, 'Document types');
    await clickButton(page, 'Add type');
    await fillInputs(page, {Name: 'Invoice', Key: 'invoice'});
    await selectOptions(page, 'Default folder', defaultFolder);
    await clickButton(page, 'Add field');
    await fillInputs(page.getByRole('group', {name: 'Field 1'}), {Label: 'Amount', Key: 'amount'});
    await selectOptions(page, 'Data type', 'Number');
    await expectNoSeriousViolations(page);
    await saveForm(page);
}

export async function addAmountRule(page, minimumAmount, targetFolder) {
    await openConsolePage(page, 'Folder rules');
    await clickButton(page, 'Add rule');
    await selectOptions(page, 'Comparison', 'is greater than');
    await fillInputs(page, {Value: minimumAmount});
    await selectOptions(page, 'File in folder', targetFolder);
    await saveForm(page);
}

export async function addWorkflowStage(page, name, role) {
    await openConsolePage(page, 'Workflows');
    await clickButton(page, 'Add stage');
    await fillInputs(page, {Name: name});
    await selectOptions(page, 'Assigned to role', role);
    await saveForm(page);
}
