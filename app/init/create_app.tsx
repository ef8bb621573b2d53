import {RootNavigator} from '@navigation/root_navigator';

import {AppProviders} from './app_providers';
import {createRuntime} from './create_runtime';
import {StartupGate} from './startup_gate';

import type {Services} from '@typings/platform/services';

export function createApp(services: Services) {
    const runtime = createRuntime(services);

    function App() {
        return (
            <AppProviders
                runtime={runtime}
                services={services}
            >
                <StartupGate runtime={runtime}>
                    <RootNavigator/>
                </StartupGate>
            </AppProviders>
        );
    }

    return {App, runtime, runBackgroundSync: runtime.runBackgroundSync};
}
