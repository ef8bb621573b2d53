/** Logs an unexpected failure. Pass no tokens or document content. */
export function logError(message: string, cause: unknown) {
    // eslint-disable-next-line no-console
    console.error(message, cause);
}
