interface BufferCache {
  get(key: string): Buffer | undefined;
  set(key: string, buffer: Buffer): void;
}

/** Creates an in-memory cache that evicts its oldest entries once it exceeds `maxByteCount`. */
export function createBufferCache(maxByteCount: number): BufferCache {
  const buffers = new Map<string, Buffer>();
  let byteCount = 0;

  return {
    get: (key) => buffers.get(key),
    set(key, buffer) {
      byteCount += buffer.length - (buffers.get(key)?.length ?? 0);
      buffers.set(key, buffer);
      for (const [oldestKey, oldestBuffer] of buffers) {
        if (byteCount <= maxByteCount) break;
        buffers.delete(oldestKey);
        byteCount -= oldestBuffer.length;
      }
    },
  };
}
