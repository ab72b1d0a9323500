const MAX_PASS_COUNT = 50;

/** Returns the vertices that share a cell of size `cellSize` with another vertex. */
function findCoincidentVertices(positions, cellSize) {
  const { imul, round } = Math;
  const vertexCount = positions.length / 3;
  const slotMask = 2 ** Math.ceil(Math.log2(vertexCount * 2)) - 1;
  const slots = new Int32Array(slotMask + 1);
  const cells = new Int32Array(positions.length);
  const vertices = new Set();
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    const offset = vertex * 3;
    const x = (cells[offset] = round(positions[offset] / cellSize));
    const y = (cells[offset + 1] = round(positions[offset + 1] / cellSize));
    const z = (cells[offset + 2] = round(positions[offset + 2] / cellSize));
    const hash = imul(x, 73856093) ^ imul(y, 19349663) ^ imul(z, 83492791);
    let slot = (hash ^ (hash >>> 15)) & slotMask;
    // A slot holds a vertex index plus one, or zero.
    while (slots[slot] !== 0) {
      const other = (slots[slot] - 1) * 3;
      if (
        cells[other] === x &&
        cells[other + 1] === y &&
        cells[other + 2] === z
      ) {
        vertices.add(vertex).add(other / 3);
        break;
      }
      slot = (slot + 1) & slotMask;
    }
    slots[slot] = vertex + 1;
  }
  return vertices;
}

/** Returns the vertex opposite the longest edge of each triangle lower than `minHeight`. */
function findSliverVertices({ positions, indices }, minHeight) {
  const minHeightSquared = minHeight * minHeight;
  const vertices = new Set();
  for (let first = 0; first < indices.length; first += 3) {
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
    const ab = abX * abX + abY * abY + abZ * abZ;
    const ac = acX * acX + acY * acY + acZ * acZ;
    if (x * x + y * y + z * z <= minHeightSquared * (ab + ac)) {
      const bc = (acX - abX) ** 2 + (acY - abY) ** 2 + (acZ - abZ) ** 2;
      const longest = Math.max(ab, ac, bc);
      vertices.add((longest === bc ? a : longest === ac ? b : c) / 3);
    }
  }
  return vertices;
}

function normalizeVector(vector) {
  const length = Math.hypot(...vector) || 1;
  return vector.map(value => value / length);
}

/** Sums the unit vectors along each vertex's edges, which points away from what it touches. */
function findRetreatDirections({ positions, indices }, vertices) {
  const directions = new Map();
  const isSelected = new Uint8Array(positions.length / 3);
  vertices.forEach(vertex => {
    directions.set(vertex, [0, 0, 0]);
    isSelected[vertex] = 1;
  });
  for (let corner = 0; corner < indices.length; corner++) {
    const vertex = indices[corner];
    if (isSelected[vertex] === 1) {
      const next = indices[corner % 3 === 2 ? corner - 2 : corner + 1];
      const direction = directions.get(vertex);
      normalizeVector(
        [0, 1, 2].map(
          axis => positions[next * 3 + axis] - positions[vertex * 3 + axis],
        ),
      ).forEach((value, axis) => {
        direction[axis] += value;
      });
    }
  }
  return directions;
}

/** Returns a repeatable number in [−0.5, 0.5) that breaks ties between equal directions. */
function getJitter(seed) {
  const hash = Math.imul(seed + 1, 0x9e3779b1);
  return Math.imul(hash ^ (hash >>> 15), 0x85ebca6b) / 2 ** 32;
}

/**
 * Moves vertices by about `distance` until none coincide and no triangle is degenerate. STL has no
 * indices, so a reader welds equal coordinates, which would join surfaces that only touch.
 * @param {import('./writeStl').TriangleMesh} mesh a closed surface; its positions are modified
 * @param {number} distance several float32 steps at the largest coordinate, or more
 * @returns {Generator<number, void>}
 */
export function* separateVertices(mesh, distance) {
  const { positions } = mesh;
  for (let pass = 0; pass < MAX_PASS_COUNT; pass++) {
    const vertices = findCoincidentVertices(positions, distance / 8);
    yield 1 - 1 / (pass + 1.5);
    findSliverVertices(mesh, distance / 512).forEach(vertex =>
      vertices.add(vertex),
    );
    if (vertices.size === 0) {
      return;
    }
    yield 1 - 1 / (pass + 2);
    findRetreatDirections(mesh, vertices).forEach((direction, vertex) => {
      normalizeVector(direction).forEach((value, axis) => {
        const offset = vertex * 3 + axis;
        const jitter = getJitter(offset * MAX_PASS_COUNT + pass);
        positions[offset] += distance * (value + jitter / 2);
      });
      // Reflects a vertex that moved below the bed.
      positions[vertex * 3 + 2] = Math.abs(positions[vertex * 3 + 2]);
    });
  }
  throw new Error(`vertices still coincide after ${MAX_PASS_COUNT} passes`);
}
