export type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed' | 'no_passcode';

export type ScreenProtection = {
    isCaptureBlocked: boolean;
    isHiddenInAppSwitcher: boolean;
};

export type DeviceSecurityService = {

    /** Shows the system's prompt for a face, a fingerprint or the passcode. */
    authenticateOwner(texts: {promptMessage: string; cancelLabel: string}): Promise<AuthenticationResult>;
    setScreenProtection(protection: ScreenProtection): Promise<void>;
    clearCookies(): void;
};
