export async function openTask(page, title) {
    await page.getByTestId('inbox.task.row').filter({hasText: title}).click();
}

/** Submits the Task action sheet of the open document. `action` is `approve` or `reject`. */
export async function decideTask(page, action, text = '') {
    await page.getByTestId(`document_detail.${action}.button`).click();
    await page.getByTestId('task_sheet.text.input').fill(text);
    await page.getByTestId('task_sheet.submit.button').click();
}
