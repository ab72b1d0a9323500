import { Zip, ZipDeflate } from 'fflate';
import { runSteps } from '../runSteps';

/** Deflating this much takes about one time slice on Hermes. */
const PIECE_BYTES = 32 * 1024;
const COMPRESSION_LEVEL = 1;

function* pushPieces(entry, bytes) {
  for (let offset = 0; offset < bytes.length; offset += PIECE_BYTES) {
    const end = offset + PIECE_BYTES;
    entry.push(bytes.subarray(offset, end), end >= bytes.length);
    yield offset / bytes.length;
  }
}

/** Streams an archive to `writeBytes`, holding at most one compressed entry in memory. */
export class ZipWriter {
  constructor(writeBytes, signal) {
    this.writeBytes = writeBytes;
    this.signal = signal;
    this.pendingChunks = [];
    this.zip = new Zip((error, chunk) => {
      if (error) {
        throw error;
      }
      this.pendingChunks.push(chunk);
    });
  }

  /** `bytes` must not be empty. */
  async addFile(fileName, bytes) {
    const entry = new ZipDeflate(fileName, { level: COMPRESSION_LEVEL });
    this.zip.add(entry);
    await runSteps(pushPieces(entry, bytes), { signal: this.signal });
    await this.flushChunks();
  }

  async finishArchive() {
    this.zip.end();
    await this.flushChunks();
  }

  async flushChunks() {
    for (const chunk of this.pendingChunks.splice(0)) {
      await this.writeBytes(chunk);
    }
  }
}
