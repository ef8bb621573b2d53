export const windowState = {isCaptureBlocked: false, blurIntensity: 0};

export const preventScreenCaptureAsync = async () => Object.assign(windowState, {isCaptureBlocked: true});
export const allowScreenCaptureAsync = async () => Object.assign(windowState, {isCaptureBlocked: false});
export const enableAppSwitcherProtectionAsync = async (blurIntensity) => Object.assign(windowState, {blurIntensity});
export const disableAppSwitcherProtectionAsync = async () => Object.assign(windowState, {blurIntensity: 0});
