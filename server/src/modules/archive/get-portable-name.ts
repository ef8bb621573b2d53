import path from 'node:path';

/** File systems allow 255 bytes. The remainder is for the extension and a prefix. */
const MAX_STEM_BYTES = 200;
const EXTENSION = /^\.\w{1,20}$/;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** Returns one path segment that Linux, macOS and Windows all accept. It is never `.` or `..`. */
export function getPortableName(name: string): string {
  const safeName = name.replace(/[<>:"/\\|?*\p{Cc}]|[. ]$/gu, '_').replace(WINDOWS_DEVICE_NAME, '_$&');
  const extension = EXTENSION.exec(path.extname(safeName))?.[0] ?? '';
  const stem = path.basename(safeName, extension);
  const { read: stemLength } = new TextEncoder().encodeInto(stem, new Uint8Array(MAX_STEM_BYTES));
  return stemLength < stem.length ? `${stem.slice(0, stemLength)}~${extension}` : safeName;
}
