/** `uri` is a temporary copy that the caller owns. */
type PickedFile = {uri: string; name: string; mimeType?: string};

/** Opens the system's file picker. Resolves with undefined when the user cancels. */
export type FilePicker = () => Promise<PickedFile | undefined>;
