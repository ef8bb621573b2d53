import type {CameraService, ImageService} from './camera';
import type {DatePickerService} from './date_picker';
import type {DeviceSecurityService} from './device_security';
import type {FilePicker} from './file_picker';
import type {FileService} from './files';
import type {HapticEvent} from './haptics';
import type {NotificationService, PushGateway} from './notifications';
import type {ProofKey, SsoWebViewComponent} from './sso';
import type {Cipher, KeyValueStorage, ListableStorage} from './storage';
import type {Uploader} from './uploads';
import type {ViewerWebViewComponent} from './viewer';

type Unsubscribe = () => void;

/** The device capabilities that an entry point passes to `createApp`. */
export type Services = {

    /** Replaces `https://<host>` in development builds. */
    apiUrl?: string;
    fetch: (request: Request) => Promise<Response>;
    openWebSocket: (url: string) => WebSocket;
    uploadMultipart: Uploader;
    storage: ListableStorage;
    secureStorage: KeyValueStorage;
    cipher: Cipher;
    files: FileService;
    ViewerWebView: ViewerWebViewComponent;
    SsoWebView: SsoWebViewComponent;
    deviceSecurity: DeviceSecurityService;
    pickFile: FilePicker;
    datePicker: DatePickerService;
    camera: CameraService;
    images: ImageService;
    notifications: NotificationService;

    /** Replaces the gateway that connects to the server. */
    pushGateway?: PushGateway;
    copyText(text: string): Promise<boolean>;
    generateId(): string;
    generateProofKey(): Promise<ProofKey>;
    getDeviceLanguage(): string | null;
    openSystemSettings(): Promise<void>;
    playHapticFeedback(event: HapticEvent): void;
    subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
    subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
    subscribeToLinks(listener: (url: string) => void): Unsubscribe;
};
