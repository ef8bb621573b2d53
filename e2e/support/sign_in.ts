import {expect} from '@playwright/test';

export const DEMO_HOST = 'demo.paraph.test';

async function readSignInCodes(server, email) {
    const {items} = await (await fetch(`${server.url}/dev/mailbox?to=${email}`)).json();
    return items.flatMap(({text}) => text.match(/\b\d{6}\b/) ?? []);
}

/** Calls `requestCode` and returns the code of the mail that it causes. */
export async function waitForSignInCode(server, email, requestCode) {
    const previousCodes = await readSignInCodes(server, email);
    await requestCode();
    await expect.poll(() => readSignInCodes(server, email)).toHaveLength(previousCodes.length + 1);
    return (await readSignInCodes(server, email))[0];
}

export async function submitAccount(page, host, email) {
    await page.getByTestId('sign_in.host.input').fill(host);
    await page.getByTestId('sign_in.email.input').fill(email);
    await page.getByTestId('sign_in.submit.button').click();
}

export async function signInToApp(page, server, login, host = DEMO_HOST) {
    const email = `${login}@${host}`;
    const code = await waitForSignInCode(server, email, () => submitAccount(page, host, email));
    await page.getByTestId('sign_in_code.code.input').fill(code);
}
