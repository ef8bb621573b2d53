import {registerRootComponent} from 'expo';

import {createApp} from '@init/create_app';
import {nativeServices} from '@platform/native_services';

const {App} = createApp(nativeServices);

registerRootComponent(App);
