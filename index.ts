import {registerRootComponent} from 'expo';

import {createApp} from '@init/create_app';
import {registerBackgroundTask} from '@platform/background_task';
import {nativeServices} from '@platform/native_services';

const {App, runBackgroundSync} = createApp(nativeServices);

registerBackgroundTask(runBackgroundSync);
registerRootComponent(App);
