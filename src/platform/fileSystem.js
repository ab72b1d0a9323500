import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';

// Bytes reach the native side as base64. Pieces bound the memory and the time of each call.
const PIECE_BYTE_COUNT = 3 * 64 * 1024;

export function getFileUri(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

function encodePiece(bytes, offset) {
  return fromByteArray(bytes.subarray(offset, offset + PIECE_BYTE_COUNT));
}

async function appendBytes(path, bytes) {
  for (let offset = 0; offset < bytes.length; offset += PIECE_BYTE_COUNT) {
    await appendFile(path, encodePiece(bytes, offset), 'base64');
  }
}

async function writeBytes(path, bytes) {
  await writeFile(path, encodePiece(bytes, 0), 'base64');
  await appendBytes(path, bytes.subarray(PIECE_BYTE_COUNT));
}

async function removePath(path) {
  // unlink is recursive, and rejects a missing path.
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Paths have no trailing slash. Never store one: iOS moves the app's directories at an update. */
export const fileSystem = {
  documentDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  makeDirectory: path => mkdir(path),
  hasPath: path => exists(path),
  listDirectory: path => readdir(path),
  removePath,
  copyFile: (from, to) => copyFile(from, to),
  readText: path => readFile(path, 'utf8'),
  writeText: (path, text) => writeFile(path, text, 'utf8'),
  writeBytes,
  appendBytes,
  getImageUri: async path => getFileUri(path),

  async createUploadPart(path, { name, type }) {
    // The native upload would report a missing file as a network failure.
    if (!(await exists(path))) {
      throw Object.assign(new Error(`no file at path=${path}`), {
        code: 'ENOENT',
      });
    }
    return { uri: getFileUri(path), name, type };
  },
};
