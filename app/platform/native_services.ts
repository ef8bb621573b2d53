import {Linking} from 'react-native';

import {camera} from './camera';
import {datePicker} from './date_picker';
import {deviceSecurity} from './device_security';
import {files} from './files';
import {subscribeToLinks} from './links';
import {notifications} from './notifications';
import {portableServices} from './portable_services';
import {secureStorage} from './secure_storage';
import {SsoWebView} from './sso_web_view';
import {appendNativeFile, createUploader} from './uploader';
import {ViewerWebView} from './viewer_web_view';

import type {Services} from '@typings/platform/services';

export const nativeServices: Services = {
    ...portableServices,
    uploadMultipart: createUploader(appendNativeFile),
    secureStorage,
    files,
    ViewerWebView,
    SsoWebView,
    deviceSecurity,
    camera,
    datePicker,
    notifications,
    subscribeToLinks,
    openSystemSettings: () => Linking.openSettings(),
};
