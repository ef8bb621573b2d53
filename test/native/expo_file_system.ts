export const fileSizesByUri = new Map();

/** Only the files that were written through `File` have content. */
const contentsByUri = new Map();

export const Paths = {document: 'file:///documents', cache: 'file:///cache', availableDiskSpace: 10 ** 10};

export const FileMode = {ReadOnly: 'r', Append: 'wa'};

function storeContent(uri, content) {
    contentsByUri.set(uri, content);
    fileSizesByUri.set(uri, content.length);
}

class Entry {
    constructor(...segments) {
        this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }

    get name() {
        return this.uri.split('/').at(-1);
    }
}

export class Directory extends Entry {
    create = jest.fn();

    get descendantUris() {
        return [...fileSizesByUri.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    }

    get exists() {
        return this.descendantUris.length > 0;
    }

    list() {
        const names = new Set(this.descendantUris.map((uri) => uri.slice(this.uri.length + 1).split('/')[0]));
        return [...names].map((name) => new Entry(this, name));
    }

    delete() {
        this.descendantUris.forEach((uri) => fileSizesByUri.delete(uri));
    }
}

export class File extends Entry {
    get parentDirectory() {
        return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
    }

    get exists() {
        return fileSizesByUri.has(this.uri);
    }

    get size() {
        return fileSizesByUri.get(this.uri) ?? 0;
    }

    create() {
        storeContent(this.uri, Buffer.alloc(0));
    }

    open(mode) {
        const content = contentsByUri.get(this.uri);
        return {
            offset: 0,
            readBytes(length) {
                return content.subarray(this.offset, this.offset + length);
            },
            writeBytes: (bytes) => {
                if (bytes.length > Paths.availableDiskSpace) {
                    throw new Error(`${bytes.length} bytes exceed the free space`);
                }
                storeContent(this.uri, Buffer.concat(mode === FileMode.Append ? [content, bytes] : [bytes]));
            },
            close: jest.fn(),
        };
    }

    async text() {
        return contentsByUri.get(this.uri).toString();
    }

    delete() {
        if (!fileSizesByUri.delete(this.uri)) {
            throw new Error(`file ${this.uri} does not exist`);
        }
    }

    async copy(destination) {
        fileSizesByUri.set(destination.uri, this.size);
        contentsByUri.set(destination.uri, contentsByUri.get(this.uri));
    }

    async move(destination) {
        await this.copy(destination);
        this.delete();
        this.uri = destination.uri;
    }
}
