/*
 * Cell index: x + 64 y + 4096 z.
 * Word: 16 consecutive cells along x, which is one row of one chunk. Its index is the cell index
 * shifted right by 4, and a word mask has bit n set for its cell n.
 * Chunk index: cx + 4 cy + 16 cz, for chunks of 16 x 16 x 16 cells.
 */
export const GRID_SIZE = 64;
export const CELL_COUNT = GRID_SIZE ** 3;
export const CHUNK_SIZE = 16;
export const CHUNK_COUNT = 64;
export const WORD_COUNT = CELL_COUNT / CHUNK_SIZE;
export const WORD_STRIDE_Y = 4;
export const WORD_STRIDE_Z = 256;
export const FULL_WORD_MASK = 0xffff;

/** Maps a mask with one bit set to that bit's index. On Hermes this is faster than Math.clz32. */
export const BIT_INDICES = new Uint8Array((1 << CHUNK_SIZE) + 1);
for (let bitIndex = 0; bitIndex <= CHUNK_SIZE; bitIndex++) {
  BIT_INDICES[1 << bitIndex] = bitIndex;
}

/** Counts the set bits of a 16-bit mask. */
export function countBits(mask) {
  const pairs = mask - ((mask >> 1) & 0x5555);
  const nibbles = (pairs & 0x3333) + ((pairs >> 2) & 0x3333);
  const bytes = (nibbles + (nibbles >> 4)) & 0x0f0f;
  return (bytes + (bytes >> 8)) & 0x1f;
}

export function isInsideGrid(x, y, z) {
  return (
    x >= 0 &&
    y >= 0 &&
    z >= 0 &&
    x < GRID_SIZE &&
    y < GRID_SIZE &&
    z < GRID_SIZE
  );
}

export function getCellIndex(x, y, z) {
  return x | (y << 6) | (z << 12);
}

export function getChunkIndexOfWord(wordIndex) {
  return (wordIndex & 3) | ((wordIndex >> 4) & 12) | ((wordIndex >> 8) & 48);
}

/** Returns the chunk's lowest cell as [x, y, z]. */
export function getChunkOrigin(chunkIndex) {
  return [
    (chunkIndex & 3) << 4,
    ((chunkIndex >> 2) & 3) << 4,
    (chunkIndex >> 4) << 4,
  ];
}
