import { crc32, deflateSync } from 'node:zlib';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 8;

function createChunk(type, data) {
  const chunk = Buffer.alloc(data.length + 12);
  chunk.writeUInt32BE(data.length);
  chunk.write(type, 4);
  data.copy(chunk, 8);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), data.length + 8);
  return chunk;
}

/** Returns a valid square greyscale PNG of one shade. */
export function createPng({ sizePx = 512, shade = 128 } = {}) {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(sizePx, 0);
  header.writeUInt32BE(sizePx, 4);
  header[8] = BIT_DEPTH;
  // Each row starts with filter type 0.
  const row = Buffer.alloc(sizePx + 1).fill(shade, 1);
  return new Uint8Array(
    Buffer.concat([
      SIGNATURE,
      createChunk('IHDR', header),
      createChunk('IDAT', deflateSync(Buffer.concat(Array(sizePx).fill(row)))),
      createChunk('IEND', Buffer.alloc(0)),
    ]),
  );
}
