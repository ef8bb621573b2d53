// The entry point of the browser preview. Query parameters: `apiUrl=<server>`, `camera=denied`, `passcode=none`.
// `notifications=granted` or `notifications=denied` presets that permission, and `link=paraph://...` opens a link.
import './switch_style';
import './text_input_polyfill';

import {registerRootComponent} from 'expo';

import {createApp} from '@init/create_app';
import {portableServices} from '@platform/portable_services';
import {createUploader} from '@platform/uploader';

import {subscribeToBrowserConnectivity} from './browser_connectivity';
import {browserDatePicker} from './browser_date_picker';
import {appendBrowserFile, browserFiles} from './browser_files';
import {BrowserSsoView} from './browser_sso_view';
import {BrowserViewer} from './browser_viewer';
import {createFakeCamera} from './fake_camera';
import {createFakeDeviceSecurity} from './fake_device_security';
import {createFakeLinks, createFakeNotifications, parsePermission} from './fake_notifications';

const options = new URLSearchParams(window.location.search);

const {App} = createApp({
    ...portableServices,
    apiUrl: options.get('apiUrl') ?? portableServices.apiUrl,
    uploadMultipart: createUploader(appendBrowserFile),
    secureStorage: portableServices.storage,
    files: browserFiles,
    datePicker: browserDatePicker,
    ViewerWebView: BrowserViewer,
    SsoWebView: BrowserSsoView,
    deviceSecurity: createFakeDeviceSecurity(options.get('passcode') !== 'none'),
    camera: createFakeCamera(options.get('camera') === 'denied' ? 'denied' : 'granted'),
    openSystemSettings: async () => window.alert('A phone opens its settings here.'),
    notifications: createFakeNotifications(parsePermission(options.get('notifications'))),
    subscribeToLinks: createFakeLinks(options.get('link')),
    subscribeToConnectivity: subscribeToBrowserConnectivity,
});

registerRootComponent(App);
