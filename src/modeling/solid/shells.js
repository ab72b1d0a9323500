/** A shell this thin is left over from rounding. The smallest stored cube measures 3.3e-4. */
const MIN_THICKNESS_MM = 2e-4;

/** Returns each vertex's representative: equal for the vertices that edges connect. */
function findVertexRoots({ positions, indices }) {
  const parents = new Int32Array(positions.length / 3);
  for (let vertex = 0; vertex < parents.length; vertex++) {
    parents[vertex] = vertex;
  }
  const findRoot = start => {
    let vertex = start;
    while (parents[vertex] !== vertex) {
      vertex = parents[vertex] = parents[parents[vertex]];
    }
    return vertex;
  };
  for (let first = 0; first < indices.length; first += 3) {
    const root = findRoot(indices[first]);
    parents[findRoot(indices[first + 1])] = root;
    parents[findRoot(indices[first + 2])] = root;
  }
  for (let vertex = 0; vertex < parents.length; vertex++) {
    parents[vertex] = findRoot(vertex);
  }
  return parents;
}

function measureShell(positions, { root, triangleOffsets }, indices) {
  const { sqrt } = Math;
  const originX = positions[root * 3];
  const originY = positions[root * 3 + 1];
  const originZ = positions[root * 3 + 2];
  let volume = 0;
  let area = 0;
  for (let index = 0; index < triangleOffsets.length; index++) {
    const first = triangleOffsets[index];
    const a = indices[first] * 3;
    const b = indices[first + 1] * 3;
    const c = indices[first + 2] * 3;
    const ax = positions[a];
    const ay = positions[a + 1];
    const az = positions[a + 2];
    const abX = positions[b] - ax;
    const abY = positions[b + 1] - ay;
    const abZ = positions[b + 2] - az;
    const acX = positions[c] - ax;
    const acY = positions[c + 1] - ay;
    const acZ = positions[c + 2] - az;
    const x = abY * acZ - abZ * acY;
    const y = abZ * acX - abX * acZ;
    const z = abX * acY - abY * acX;
    volume += (ax - originX) * x + (ay - originY) * y + (az - originZ) * z;
    area += sqrt(x * x + y * y + z * z);
  }
  return { volume: volume / 6, area: area / 2 };
}

/** Copies some triangles, and only the vertices that they use. */
function extractTriangles(surface, triangleOffsets) {
  const newVertices = new Map();
  const positions = [];
  const indices = new Uint32Array(triangleOffsets.length * 3);
  for (let index = 0; index < indices.length; index++) {
    const vertex =
      surface.indices[triangleOffsets[(index / 3) | 0] + (index % 3)];
    if (!newVertices.has(vertex)) {
      newVertices.set(vertex, newVertices.size);
      positions.push(
        surface.positions[vertex * 3],
        surface.positions[vertex * 3 + 1],
        surface.positions[vertex * 3 + 2],
      );
    }
    indices[index] = newVertices.get(vertex);
  }
  return { positions: new Float64Array(positions), indices };
}

/**
 * Splits a closed surface into its connected shells, and drops those without thickness.
 * A cavity's shell has a negative `volume`.
 * @returns {{ positions: Float64Array, indices: Uint32Array, volume: number }[]}
 */
export function splitShells(surface) {
  const { positions, indices } = surface;
  const roots = findVertexRoots(surface);
  const shells = [];
  const shellsByRoot = [];
  for (let first = 0; first < indices.length; first += 3) {
    const root = roots[indices[first]];
    if (shellsByRoot[root] === undefined) {
      shellsByRoot[root] = { root, triangleOffsets: [] };
      shells.push(shellsByRoot[root]);
    }
    shellsByRoot[root].triangleOffsets.push(first);
  }
  return shells.flatMap(shell => {
    const { volume, area } = measureShell(positions, shell, indices);
    if (2 * Math.abs(volume) <= MIN_THICKNESS_MM * area) {
      return [];
    }
    const shellSurface =
      shells.length === 1
        ? surface
        : extractTriangles(surface, shell.triangleOffsets);
    return [{ ...shellSurface, volume }];
  });
}
