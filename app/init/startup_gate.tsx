import * as SplashScreen from 'expo-splash-screen';
import {useEffect, useState, type ReactNode} from 'react';

import type {Runtime} from './create_runtime';

type Props = {
    runtime: Runtime;
    children: ReactNode;
};

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until the stored state is restored. A failure goes to the error boundary. */
export function StartupGate({runtime, children}: Props) {
    const [isReady, setIsReady] = useState(false);
    const [error, setError] = useState<unknown>();

    useEffect(() => {
        runtime.start().then(() => setIsReady(true), setError).finally(SplashScreen.hide);
    }, [runtime]);

    if (error) {
        throw error;
    }
    return isReady ? children : null;
}
