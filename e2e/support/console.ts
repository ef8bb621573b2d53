import {AxeBuilder} from '@axe-core/playwright';
import {expect} from '@playwright/test';

import {waitForSignInCode} from './sign_in';

export async function expectNoSeriousViolations(page) {
    await expect(page.getByRole('progressbar')).toHaveCount(0);

    // The console has no frames, so axe needs no second page to merge results in.
    const axe = new AxeBuilder({page}).setLegacyMode().options({resultTypes: ['violations']});
    const {violations} = await axe.analyze();
    const seriousViolations = violations.filter(({impact}) => impact === 'serious' || impact === 'critical');
    expect(seriousViolations.map(({id, nodes}) => ({id, elements: nodes.map(({html}) => html)}))).toEqual([]);
}

export async function openConsole(page, server) {
    await page.setViewportSize({width: 1280, height: 800});

    // axe would measure the contrast of an element that is still fading in.
    await page.emulateMedia({reducedMotion: 'reduce'});
    await page.goto(`${server.url}/console`);
}

/** Fills the inputs inside `scope` by their labels. */
export async function fillInputs(scope, textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel)) {
        await scope.getByLabel(label, {exact: true}).and(scope.locator('input, textarea')).fill(text);
    }
}

export async function selectOptions(scope, label, ...optionNames) {
    const input = scope.getByRole('combobox', {name: label, exact: true});
    await input.click();
    for (const name of optionNames) {
        await input.page().getByRole('option', {name}).click();
    }
    await input.blur();
}

export function clickButton(scope, name) {
    return scope.getByRole('button', {name, exact: true}).click();
}

export async function signInToConsole(page, server, host, email) {
    await fillInputs(page, {'Environment address': host, 'Work email': email});
    const code = await waitForSignInCode(server, email, () => clickButton(page, 'Continue'));
    await fillInputs(page, {Code: code});
    await clickButton(page, 'Sign in');
}

export async function openConsolePage(page, title) {
    await page.getByRole('navigation').getByRole('link', {name: title, exact: true}).click();
    await expect(page.getByRole('heading', {level: 1})).toHaveText(title);
}

/** Saves the open form. A drawer then closes, and the Save button of a page becomes disabled. */
export async function saveForm(page) {
    await clickButton(page, 'Save');
    await expect(page.getByRole('button', {name: /^(Cancel|Discard changes)$/})).toHaveCount(0);
}
