import {logError} from '@utils/logger';

import type {EncryptedStorage} from './encrypted_storage';
import type {User} from '@typings/api';
import type {OutboxItem} from '@typings/outbox';

const ROW_SCHEMA_VERSION = 1;

type RowTypes = {
    outbox: OutboxItem;
};

type Collection = keyof RowTypes;
type RowOwner = Pick<User, 'id' | 'envHost'>;

export type RowStorage = ReturnType<typeof createRowStorage>;

function getKeyPrefix(owner: RowOwner, collection: Collection) {
    return `row/${owner.envHost}/${owner.id}/${collection}/`;
}

/** Stores one record per storage key, scoped to a host and user. Unlike redux-persist, writes can be awaited. */
export function createRowStorage(storage: EncryptedStorage) {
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
            const rows: RowTypes[Name][] = [];
            for (const key of keys) {
                try {
                    const json = await storage.getItem(key);
                    if (json) {
                        rows.push(JSON.parse(json).row);
                    }
                } catch (cause) {
                    logError(`reading row ${key} failed`, cause);
                }
            }
            return rows;
        },
    };
}
