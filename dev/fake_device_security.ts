import type {DeviceSecurityService} from '@typings/platform/device_security';

/** A confirmation dialog replaces the biometric prompt. A browser cannot block screen capture. */
export function createFakeDeviceSecurity(hasPasscode: boolean): DeviceSecurityService {
    return {
        async authenticateOwner({promptMessage}) {
            if (!hasPasscode) {
                return 'no_passcode';
            }
            const question = `${promptMessage}\nA phone asks for a face, a fingerprint or its passcode here.`;
            return window.confirm(question) ? 'authenticated' : 'cancelled';
        },
        setScreenProtection: async () => undefined,
        clearCookies: () => undefined,
    };
}
