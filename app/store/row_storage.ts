import {logError} from '@utils/logger';

import type {CacheEntry} from './document_cache';
import type {EncryptedStorage} from './encrypted_storage';
import type {User} from '@typings/api';
import type {Draft, WriteReceipt} from '@typings/offline';
import type {OutboxItem} from '@typings/outbox';

const ROW_SCHEMA_VERSION = 1;

type RowTypes = {
    outbox: OutboxItem;
    presentedNotification: {id: string; createdAt: string};
    draft: Draft;
    receipts: {id: 'recent'; receipts: WriteReceipt[]};
    document: CacheEntry;
};

type Collection = keyof RowTypes;
type RowOwner = Pick<User, 'id' | 'envHost'>;

export type RowStorage = ReturnType<typeof createRowStorage>;

function getKeyPrefix(owner: RowOwner, collection: Collection) {
    return `row/${owner.envHost}/${owner.id}/${collection}/`;
}

function getKeyCollection(key: string) {
    return key.startsWith('row/') ? key.split('/')[3] : undefined;
}

/** Stores one record per storage key, scoped to a host and user. Unlike redux-persist, writes can be awaited. */
export function createRowStorage(storage: EncryptedStorage) {
    async function listKeysOfAllOwners(collection: Collection) {
        return (await storage.getAllKeys()).filter((key) => getKeyCollection(key) === collection);
    }

    async function readRow<Name extends Collection>(key: string): Promise<RowTypes[Name] | undefined> {
        const json = await storage.getItem(key);
        return json ? JSON.parse(json).row : undefined;
    }

    return {
        writeRow<Name extends Collection>(owner: RowOwner, collection: Name, row: RowTypes[Name]) {
            const json = JSON.stringify({schemaVersion: ROW_SCHEMA_VERSION, row});
            return storage.setItem(getKeyPrefix(owner, collection) + row.id, json);
        },

        deleteRow(owner: RowOwner, collection: Collection, rowId: string) {
            return storage.removeItem(getKeyPrefix(owner, collection) + rowId);
        },

        /** An unreadable row is skipped and stays in storage, so that a later start can read it. */
        async readRows<Name extends Collection>(owner: RowOwner, collection: Name) {
            const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(getKeyPrefix(owner, collection)));
            const rows = await Promise.all(keys.map((key) => readRow<Name>(key).catch((cause) => {
                logError(`reading row ${key} failed`, cause);
                return undefined;
            })));
            return rows.filter((row) => row !== undefined);
        },

        /** Rejects when a row is unreadable. */
        async readRowsOfAllOwners<Name extends Collection>(collection: Name) {
            const rows = await Promise.all((await listKeysOfAllOwners(collection)).map(readRow<Name>));
            return rows.filter((row) => row !== undefined);
        },

        async deleteRowsOfAllOwners(collection: Collection) {
            await Promise.all((await listKeysOfAllOwners(collection)).map(storage.removeItem));
        },
    };
}
