import type { AdminFolder } from './schema';

export interface FolderNode extends AdminFolder {
  /** The names from the top level down, such as `Contracts / Key contracts`. */
  path: string;
  ancestorIds: string[];
}

/** Returns the folders in depth-first order. Siblings keep the order of `folders`. */
export function buildFolderTree(folders: AdminFolder[]): FolderNode[] {
  const childrenByParentId = new Map<string | null, AdminFolder[]>(folders.map(({ parentId }) => [parentId, []]));
  folders.forEach((folder) => childrenByParentId.get(folder.parentId)?.push(folder));

  function listDescendants(parent?: FolderNode): FolderNode[] {
    return (childrenByParentId.get(parent?.id ?? null) ?? []).flatMap((folder) => {
      const node = parent
        ? { ...folder, path: `${parent.path} / ${folder.name}`, ancestorIds: [...parent.ancestorIds, parent.id] }
        : { ...folder, path: folder.name, ancestorIds: [] };
      return [node, ...listDescendants(node)];
    });
  }
  return listDescendants();
}

export function getFolderPath(folders: FolderNode[], folderId: string): string {
  return folders.find(({ id }) => id === folderId)?.path ?? '';
}
