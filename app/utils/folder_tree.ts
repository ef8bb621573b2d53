import type {Folder} from '@typings/api';

/** Returns a function that gives the ancestors of one of `folders`, top level first. */
export function createAncestorLookup(folders: Folder[]) {
    const foldersById = new Map<string | null, Folder>(folders.map((folder) => [folder.id, folder]));

    return function getAncestors(folder: Folder): Folder[] {
        const parent = foldersById.get(folder.parentId);
        return parent ? [...getAncestors(parent), parent] : [];
    };
}
