/** Faces that meet at more than 50° keep a sharp edge. The unit torus has creases of up to 47°. */
const CREASE_COSINE = Math.cos((50 * Math.PI) / 180);

/** Returns each triangle's unit normal and the angle at each of its corners. */
function measureTriangles({ positions, indices }) {
  const { atan2, sqrt, PI } = Math;
  const faceNormals = new Float64Array(indices.length);
  const cornerAngles = new Float64Array(indices.length);
  for (let first = 0; first < indices.length; first += 3) {
    const a = indices[first] * 3;
    const b = indices[first + 1] * 3;
    const c = indices[first + 2] * 3;
    const abX = positions[b] - positions[a];
    const abY = positions[b + 1] - positions[a + 1];
    const abZ = positions[b + 2] - positions[a + 2];
    const acX = positions[c] - positions[a];
    const acY = positions[c + 1] - positions[a + 1];
    const acZ = positions[c + 2] - positions[a + 2];
    const x = abY * acZ - abZ * acY;
    const y = abZ * acX - abX * acZ;
    const z = abX * acY - abY * acX;
    const length = sqrt(x * x + y * y + z * z);
    if (length > 0) {
      faceNormals[first] = x / length;
      faceNormals[first + 1] = y / length;
      faceNormals[first + 2] = z / length;
      const dot = abX * acX + abY * acY + abZ * acZ;
      const angleA = atan2(length, dot);
      const angleB = atan2(length, abX * abX + abY * abY + abZ * abZ - dot);
      cornerAngles[first] = angleA;
      cornerAngles[first + 1] = angleB;
      cornerAngles[first + 2] = PI - angleA - angleB;
    }
  }
  return { faceNormals, cornerAngles };
}

/** Links the corners at each vertex into a list that ends with -1. */
function linkCorners({ positions, indices }) {
  const firstCorners = new Int32Array(positions.length / 3).fill(-1);
  const nextCorners = new Int32Array(indices.length);
  for (let corner = 0; corner < indices.length; corner++) {
    nextCorners[corner] = firstCorners[indices[corner]];
    firstCorners[indices[corner]] = corner;
  }
  return { firstCorners, nextCorners };
}

/**
 * Adds angle-weighted normals, and splits vertices along sharp edges.
 * @param {import('./primitiveMeshes').Surface} surface
 * @returns {import('./primitiveMeshes').ShadedMesh}
 */
export function addNormals(surface) {
  const { faceNormals, cornerAngles } = measureTriangles(surface);
  const { firstCorners, nextCorners } = linkCorners(surface);
  const positions = [];
  const normals = [];
  const indices = new Uint32Array(surface.indices.length);
  firstCorners.forEach((firstCorner, vertex) => {
    const firstOffset = normals.length;
    for (let corner = firstCorner; corner >= 0; corner = nextCorners[corner]) {
      const face = corner - (corner % 3);
      let x = 0;
      let y = 0;
      let z = 0;
      for (let other = firstCorner; other >= 0; other = nextCorners[other]) {
        const otherFace = other - (other % 3);
        const otherX = faceNormals[otherFace];
        const otherY = faceNormals[otherFace + 1];
        const otherZ = faceNormals[otherFace + 2];
        const cosine =
          faceNormals[face] * otherX +
          faceNormals[face + 1] * otherY +
          faceNormals[face + 2] * otherZ;
        if (cosine > CREASE_COSINE) {
          x += otherX * cornerAngles[other];
          y += otherY * cornerAngles[other];
          z += otherZ * cornerAngles[other];
        }
      }
      const length = Math.sqrt(x * x + y * y + z * z) || 1;
      x /= length;
      y /= length;
      z /= length;
      let offset = firstOffset;
      while (
        offset < normals.length &&
        (normals[offset] !== x ||
          normals[offset + 1] !== y ||
          normals[offset + 2] !== z)
      ) {
        offset += 3;
      }
      if (offset === normals.length) {
        normals.push(x, y, z);
        positions.push(
          surface.positions[vertex * 3],
          surface.positions[vertex * 3 + 1],
          surface.positions[vertex * 3 + 2],
        );
      }
      indices[corner] = offset / 3;
    }
  });
  return {
    positions: new Float32Array(positions),
    normals: new Float32Array(normals),
    indices,
  };
}
