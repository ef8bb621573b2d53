import {existsSync} from 'node:fs';
import path from 'node:path';

import {defineConfig} from '@playwright/test';

function findChromium() {
    const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) => (
        ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name))
    ));
    return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

export default defineConfig({
    testDir: 'e2e',
    globalSetup: ['./e2e/support/build_console.ts', './e2e/support/serve_preview.ts'],
    fullyParallel: true,
    forbidOnly: true,
    workers: 2,
    timeout: 120_000,
    expect: {timeout: 20_000},
    reporter: 'list',
    use: {
        viewport: {width: 390, height: 844},
        locale: 'en-GB',
        timezoneId: 'Europe/Kyiv',
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
        launchOptions: {executablePath: findChromium()},
    },
});
