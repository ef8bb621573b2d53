import {execFileSync} from 'node:child_process';

import englishTexts from '@assets/i18n/native/en.json';
import ukrainianTexts from '@assets/i18n/native/uk.json';
import {APP_LINK_PREFIX} from '@contract/app-links';

const LINK_SCHEME = APP_LINK_PREFIX.replace('://', '');

let ios;
let androidManifest;

beforeAll(() => {
    const cliArguments = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
    const env = {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'};
    const {modResults} = JSON.parse(execFileSync(process.execPath, cliArguments, {env}))._internal;
    ios = modResults.ios;
    androidManifest = modResults.android.manifest.manifest;
});

describe('the iOS configuration', () => {
    const listPermissionTexts = () => Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    it('should explain each permission in English', () => {
        expect(Object.fromEntries(listPermissionTexts())).toEqual(englishTexts.ios);
    });

    it('should explain each permission in Ukrainian', () => {
        const expectedTexts = listPermissionTexts().map(([key]) => [key, expect.stringMatching(/[а-я]/)]);

        expect(ukrainianTexts.ios).toEqual(Object.fromEntries(expectedTexts));
    });

    it('should allow cleartext only on the local network', () => {
        expect(ios.infoPlist.NSAppTransportSecurity).toEqual({NSAllowsLocalNetworking: true});
    });

    it('should allow the background task', () => {
        expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
        expect(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
    });

    it('should request no entitlement', () => {
        expect(ios.entitlements).toEqual({});
    });

    it('should register the link scheme', () => {
        expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(LINK_SCHEME);
    });
});

describe('the Android configuration', () => {
    it('should declare only the permissions that the app uses', () => {
        const permissions = androidManifest['uses-permission'].filter(({$}) => $['tools:node'] !== 'remove');
        const names = permissions.map(({$}) => $['android:name'].replace('android.permission.', ''));

        expect(names.sort()).toEqual(['CAMERA', 'INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE']);
    });

    it('should register the link scheme', () => {
        const intentFilters = androidManifest.application[0].activity[0]['intent-filter'];

        expect(intentFilters.flatMap(({data}) => data)).toContainEqual({$: {'android:scheme': LINK_SCHEME}});
    });
});
