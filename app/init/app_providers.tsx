import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';

import {SnackBarProvider} from '@components/snack_bar';
import {LocaleProvider} from '@context/locale';
import {ServicesContext} from '@context/services';
import {ThemeProvider} from '@context/theme';
import {AppLockGate} from '@screens/app_lock/app_lock_gate';

import {ErrorBoundary} from './error_boundary';

import type {Runtime} from './create_runtime';
import type {Services} from '@typings/platform/services';
import type {ReactNode} from 'react';

type Props = {
    runtime: Runtime;
    services: Services;
    children: ReactNode;
};

export function AppProviders({runtime, services, children}: Props) {
    return (
        <ServicesContext value={services}>
            <StoreProvider store={runtime.store}>
                <LocaleProvider>
                    <ThemeProvider>
                        <GestureHandlerRootView>
                            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                                <KeyboardProvider>
                                    <ErrorBoundary>
                                        <AppLockGate>
                                            <SnackBarProvider>{children}</SnackBarProvider>
                                        </AppLockGate>
                                    </ErrorBoundary>
                                </KeyboardProvider>
                            </SafeAreaProvider>
                        </GestureHandlerRootView>
                    </ThemeProvider>
                </LocaleProvider>
            </StoreProvider>
        </ServicesContext>
    );
}
