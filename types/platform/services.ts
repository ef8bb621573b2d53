import type {CameraService, ImageService} from './camera';
import type {FilePicker} from './file_picker';
import type {FileService} from './files';
import type {Cipher, KeyValueStorage, ListableStorage} from './storage';
import type {Uploader} from './uploads';

type Unsubscribe = () => void;

/** The device capabilities that an entry point passes to `createApp`. */
export type Services = {

    /** Replaces `https://<host>` in development builds. */
    apiUrl?: string;
    fetch: (request: Request) => Promise<Response>;
    uploadMultipart: Uploader;
    storage: ListableStorage;
    secureStorage: KeyValueStorage;
    cipher: Cipher;
    files: FileService;
    pickFile: FilePicker;
    camera: CameraService;
    images: ImageService;
    generateId(): string;
    getDeviceLanguage(): string | null;
    openSystemSettings(): Promise<void>;
    subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
    subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
};
