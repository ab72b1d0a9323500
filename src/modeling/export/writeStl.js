import { validateTriangleCount } from './ExportError';

/** @typedef {{ positions: Float32Array, indices: Uint32Array }} TriangleMesh */

const HEADER_TEXT = 'Shapeshore binary STL, millimetres';
const TRIANGLE_COUNT_OFFSET = 80;
const FIRST_TRIANGLE_OFFSET = 84;
const BYTES_PER_TRIANGLE = 50;
const TRIANGLES_PER_STEP = 8000;

function writeTriangles(
  bytes,
  { positions, indices },
  firstTriangle,
  endTriangle,
) {
  const { sqrt } = Math;
  // 50-byte records are not aligned for a Float32Array, and twelve DataView calls are slower on
  // Hermes than one copy. Every supported processor is little-endian, as STL is.
  const record = new Float32Array(12);
  const recordBytes = new Uint8Array(record.buffer);
  for (let triangle = firstTriangle; triangle < endTriangle; triangle++) {
    const a = indices[triangle * 3] * 3;
    const b = indices[triangle * 3 + 1] * 3;
    const c = indices[triangle * 3 + 2] * 3;
    const ax = (record[3] = positions[a]);
    const ay = (record[4] = positions[a + 1]);
    const az = (record[5] = positions[a + 2]);
    const abX = (record[6] = positions[b]) - ax;
    const abY = (record[7] = positions[b + 1]) - ay;
    const abZ = (record[8] = positions[b + 2]) - az;
    const acX = (record[9] = positions[c]) - ax;
    const acY = (record[10] = positions[c + 1]) - ay;
    const acZ = (record[11] = positions[c + 2]) - az;
    const normalX = abY * acZ - abZ * acY;
    const normalY = abZ * acX - abX * acZ;
    const normalZ = abX * acY - abY * acX;
    const length =
      sqrt(normalX * normalX + normalY * normalY + normalZ * normalZ) || 1;
    record[0] = normalX / length;
    record[1] = normalY / length;
    record[2] = normalZ / length;
    bytes.set(
      recordBytes,
      FIRST_TRIANGLE_OFFSET + triangle * BYTES_PER_TRIANGLE,
    );
  }
}

/**
 * Writes a mesh as binary STL. Yields progress from 0 to 1.
 * @param {TriangleMesh} mesh
 * @returns {Generator<number, Uint8Array>}
 */
export function* writeStl(mesh) {
  const triangleCount = mesh.indices.length / 3;
  validateTriangleCount(triangleCount);
  const bytes = new Uint8Array(
    FIRST_TRIANGLE_OFFSET + triangleCount * BYTES_PER_TRIANGLE,
  );
  bytes.set(Array.from(HEADER_TEXT, character => character.charCodeAt(0)));
  new DataView(bytes.buffer).setUint32(
    TRIANGLE_COUNT_OFFSET,
    triangleCount,
    true,
  );
  for (let first = 0; first < triangleCount; first += TRIANGLES_PER_STEP) {
    const end = Math.min(first + TRIANGLES_PER_STEP, triangleCount);
    writeTriangles(bytes, mesh, first, end);
    yield end / triangleCount;
  }
  return bytes;
}
