import { createHash } from 'node:crypto';

export async function digestStream(chunks: AsyncIterable<Uint8Array>): Promise<{ sha256: string; byteCount: number }> {
  const hash = createHash('sha256');
  let byteCount = 0;
  for await (const chunk of chunks) {
    hash.update(chunk);
    byteCount += chunk.byteLength;
  }
  return { sha256: hash.digest('hex'), byteCount };
}

/** Returns why the content is unreadable or differs from `expected`, or undefined when it is intact. */
export async function findContentProblem(
  openStream: () => Promise<AsyncIterable<Uint8Array>>,
  expected: { byteCount: number | null; sha256?: string },
): Promise<string | undefined> {
  try {
    const { sha256, byteCount } = await digestStream(await openStream());
    if (byteCount !== expected.byteCount) {
      return `expected ${expected.byteCount} bytes, found ${byteCount}`;
    }
    if (expected.sha256 && sha256 !== expected.sha256) {
      return `expected SHA-256 ${expected.sha256}, found ${sha256}`;
    }
    return undefined;
  } catch (error) {
    return (error as Error).message;
  }
}
