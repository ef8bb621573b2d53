import {appLocked, appUnlocked} from '@store/app_lock';
import {foregroundChanged} from '@store/device';

import type {ManagerContext} from './manager';

/** Long enough to pick a file or copy a value from another app without a prompt. */
const LOCK_TIMEOUT_MS = 60_000;

const readClocks = () => ({systemMs: Date.now(), monotonicMs: performance.now()});

/** The system clock can be set back, and the monotonic clock can stop while the phone sleeps, so either one counts. */
function hasTimedOut(start: ReturnType<typeof readClocks>) {
    const {systemMs, monotonicMs} = readClocks();
    const elapsedMs = Math.max(systemMs - start.systemMs, monotonicMs - start.monotonicMs);
    return elapsedMs >= LOCK_TIMEOUT_MS || systemMs < start.systemMs;
}

/** Locks the app when it returns after LOCK_TIMEOUT_MS in the background, where timers do not run. */
export function startAppLockManager({dispatch, startListening}: ManagerContext) {
    let backgroundStart: ReturnType<typeof readClocks> | undefined;

    // Android's passcode prompt puts the app in the background, and its result can arrive before the app returns.
    startListening({
        actionCreator: appUnlocked,
        effect() {
            backgroundStart &&= readClocks();
        },
    });

    return startListening({
        actionCreator: foregroundChanged,
        effect({payload: isForeground}) {
            if (!isForeground) {
                backgroundStart ??= readClocks();
                return;
            }
            if (backgroundStart && hasTimedOut(backgroundStart)) {
                dispatch(appLocked());
            }
            backgroundStart = undefined;
        },
    });
}
