import type {DocumentFile} from '@typings/api';
import type {IntlShape} from 'react-intl';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** The limit of both platforms' file systems. */
const MAX_FILE_NAME_BYTES = 255;

export function formatByteCount(intl: IntlShape, byteCount: number) {
    if (byteCount < MEGABYTE) {
        const size = intl.formatNumber(Math.ceil(byteCount / KILOBYTE));
        return intl.formatMessage({id: 'file.size.kilobytes', defaultMessage: '{size} KB'}, {size});
    }
    const size = intl.formatNumber(byteCount / MEGABYTE, {maximumFractionDigits: 1});
    return intl.formatMessage({id: 'file.size.megabytes', defaultMessage: '{size} MB'}, {size});
}

export function hasPageImages({previewKind}: DocumentFile) {
    return previewKind === 'pdf' || previewKind === 'image';
}

/** Changes only what a file system refuses: separators, control characters, leading dots and excess length. */
export function getStorableFileName(fileName: string) {
    const safeName = fileName.replace(/^\.+|[/\\\p{Cc}]/gu, '_');
    const extension = /\.\w{1,10}$/.exec(safeName)?.[0] ?? '';
    const stemCharacters = [...safeName.slice(0, safeName.length - extension.length)];

    const encoder = new TextEncoder();
    while (encoder.encode(stemCharacters.join('') + extension).length > MAX_FILE_NAME_BYTES) {
        stemCharacters.pop();
    }
    return stemCharacters.join('') + extension;
}
