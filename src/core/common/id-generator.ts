import { v7 as createUuid } from 'uuid';

const BYTES_PER_ID = 16;
const POOL_BYTE_COUNT = 256 * BYTES_PER_ID;

/** Returns a generator of ascending version 7 UUIDs. It draws random bytes in bulk, because each draw is a native call. */
export function createIdGenerator(): () => string {
  const pool = new Uint8Array(POOL_BYTE_COUNT);
  let idCount = 0;
  return () => {
    const offset = (idCount * BYTES_PER_ID) % POOL_BYTE_COUNT;
    if (offset === 0) crypto.getRandomValues(pool);
    idCount += 1;
    return createUuid({ random: pool.subarray(offset, offset + BYTES_PER_ID), seq: idCount });
  };
}
