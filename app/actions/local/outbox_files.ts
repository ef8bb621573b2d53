import {selectDrafts} from '@selectors/drafts';
import {selectOutboxItems} from '@selectors/outbox';
import {selectIsSignedInAs} from '@selectors/session';

import type {AppThunk} from '@store/create_store';
import type {User} from '@typings/api';
import type {Draft} from '@typings/offline';
import type {OutboxFile, OutboxItem} from '@typings/outbox';

const OUTBOX_DIRECTORY = 'outbox';

export function getOutboxFilePath(fileName: string) {
    return `${OUTBOX_DIRECTORY}/${fileName}`;
}

export function getFilePaths({files = []}: {files?: OutboxFile[]}) {
    return files.map((file) => file.path);
}

function findUnusedPaths(paths: string[], items: OutboxItem[], drafts: Draft[]) {
    const usedPaths = new Set([...items.flatMap(getFilePaths), ...drafts.flatMap((draft) => draft.filePaths)]);
    return paths.filter((path) => !usedPaths.has(path));
}

/** Deletes those of `paths` that no item or draft of `owner` uses. An item shares its files with its edit draft. */
export function deleteUnusedFiles(owner: User, paths: string[]): AppThunk {
    return async (_dispatch, getState, {services}) => {
        const state = getState();
        if (selectIsSignedInAs(state, owner)) {
            const unusedPaths = findUnusedPaths(paths, selectOutboxItems(state), selectDrafts(state));
            await Promise.allSettled(unusedPaths.map((path) => services.files.deleteFile(path)));
        }
    };
}

/**
 * Deletes the files that a kill left without a row. It must finish before a screen can add a file.
 * It rejects, and deletes nothing, when a row of any user is unreadable.
 */
export function deleteOrphanedFiles(): AppThunk {
    return async (_dispatch, _getState, {rows, services: {files}}) => {
        const paths = (await files.listDirectory(OUTBOX_DIRECTORY)).map(getOutboxFilePath);
        if (paths.length > 0) {
            const items = await rows.readRowsOfAllOwners('outbox');
            const drafts = await rows.readRowsOfAllOwners('draft');
            await Promise.all(findUnusedPaths(paths, items, drafts).map((path) => files.deleteFile(path)));
        }
    };
}
