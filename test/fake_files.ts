/** An in-memory `FileService`. Imported files are in `sourceUrisByPath`, written ones in `contentsByPath`. */
export function createFakeFiles() {
    const sourceUrisByPath = new Map();
    const contentsByPath = new Map();
    const sharedFiles = [];

    function listDescendantPaths(directoryPath) {
        const paths = [...sourceUrisByPath.keys(), ...contentsByPath.keys()];
        return paths.filter((path) => path.startsWith(`${directoryPath}/`));
    }

    async function deleteFile(path) {
        sourceUrisByPath.delete(path);
        contentsByPath.delete(path);
    }

    return {
        sourceUrisByPath,
        contentsByPath,
        sharedFiles,
        importFile: async (uri, path) => sourceUrisByPath.set(path, uri),
        async createWriter(path) {
            const chunks = [];
            return {
                write: async (bytes) => chunks.push(bytes),
                commit: async () => contentsByPath.set(path, Buffer.concat(chunks)),
                discard: async () => undefined,
            };
        },
        getUri: async (path) => sourceUrisByPath.get(path) ?? `file:///private/${path}`,
        getByteCount: async () => 1000,
        getFreeByteCount: async () => 10 ** 10,
        hasFile: async (path) => sourceUrisByPath.has(path) || contentsByPath.has(path),
        readText: async (path) => contentsByPath.get(path).toString(),
        readBase64: async (path, begin, end) => contentsByPath.get(path).toString('base64', begin, end),
        async listDirectory(directoryPath) {
            const paths = listDescendantPaths(directoryPath);
            return [...new Set(paths.map((path) => path.slice(directoryPath.length + 1).split('/')[0]))];
        },
        shareFile: async (path, options) => sharedFiles.push({path, ...options}),
        deleteFile,
        deleteDirectory: (path) => Promise.all(listDescendantPaths(path).map(deleteFile)),
        deleteTemporaryFile: async () => undefined,
    };
}
