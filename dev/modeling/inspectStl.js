/** Reads a binary STL as `{ normal, vertices }` triangles. */
export function readStlTriangles(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const triangleCount = view.getUint32(80, true);
  if (bytes.length !== 84 + triangleCount * 50) {
    throw new Error(
      `byte length ${bytes.length} does not match triangleCount ${triangleCount}`,
    );
  }
  const readVector = offset =>
    [0, 4, 8].map(step => view.getFloat32(offset + step, true));
  return Array.from({ length: triangleCount }, (_, index) => ({
    normal: readVector(84 + index * 50),
    vertices: [12, 24, 36].map(offset => readVector(84 + index * 50 + offset)),
  }));
}

const subtractVectors = (a, b) => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
const getDotProduct = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const getCrossProduct = (a, b) => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

/** Whether the triangles around a vertex form one closed ring. */
function isSingleRing(nextByNeighbor) {
  const [first] = nextByNeighbor.keys();
  let neighbor = first;
  for (let step = 1; step <= nextByNeighbor.size; step++) {
    neighbor = nextByNeighbor.get(neighbor);
    if (neighbor === first) {
      return step === nextByNeighbor.size;
    }
  }
  return false;
}

/**
 * Checks a binary STL after welding equal float32 coordinates. Shares no code with the exporter.
 * @returns {{ defects: string[], volume: number, min: number[], max: number[] }}
 */
export function inspectStl(bytes) {
  const defects = new Set();
  const ringsByVertex = new Map();
  const min = [Infinity, Infinity, Infinity];
  const max = [-Infinity, -Infinity, -Infinity];
  let volume = 0;
  readStlTriangles(bytes).forEach(({ normal, vertices }) => {
    const [a, b, c] = vertices;
    const areaVector = getCrossProduct(
      subtractVectors(b, a),
      subtractVectors(c, a),
    );
    volume += getDotProduct(a, areaVector) / 6;
    if (
      !(
        Math.abs(
          getDotProduct(normal, areaVector) / Math.hypot(...areaVector) - 1,
        ) < 1e-6
      )
    ) {
      defects.add('degenerate triangle or wrong normal');
    }
    const keys = vertices.map(String);
    keys.forEach((key, corner) => {
      const ring = ringsByVertex.get(key) ?? new Map();
      if (ring.has(keys[(corner + 1) % 3])) {
        defects.add('edge used twice in one direction');
      }
      ringsByVertex.set(
        key,
        ring.set(keys[(corner + 1) % 3], keys[(corner + 2) % 3]),
      );
      vertices[corner].forEach((value, axis) => {
        min[axis] = Math.min(min[axis], value);
        max[axis] = Math.max(max[axis], value);
      });
    });
  });
  ringsByVertex.forEach(ring => {
    if (!isSingleRing(ring)) {
      defects.add('open edge or non-manifold vertex');
    }
  });
  return { defects: [...defects], volume, min, max };
}
