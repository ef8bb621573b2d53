export const fileSizesByUri = new Map();

export const Paths = {document: 'file:///documents', cache: 'file:///cache'};

export class File {
    parentDirectory = {create: jest.fn()};

    constructor(...segments) {
        this.uri = segments.join('/');
    }

    get exists() {
        return fileSizesByUri.has(this.uri);
    }

    get size() {
        return fileSizesByUri.get(this.uri) ?? 0;
    }

    delete() {
        if (!fileSizesByUri.delete(this.uri)) {
            throw new Error(`file ${this.uri} does not exist`);
        }
    }

    async move(destination) {
        fileSizesByUri.set(destination.uri, this.size);
        this.delete();
    }
}
