import { Box3, Vector3 } from 'three';

const WELD_STEPS_PER_UNIT = 1e5;

const closedByTemplate = new WeakMap();

/** Merges equal vertices, and drops the triangles that collapse. */
function weldVertices(template) {
  const positions = [];
  const indices = [];
  const vertexByKey = new Map();
  const weldedVertices = [];
  for (let offset = 0; offset < template.positions.length; offset += 3) {
    const point = [0, 1, 2].map(axis => template.positions[offset + axis]);
    const key = point
      .map(value => Math.round(value * WELD_STEPS_PER_UNIT))
      .join();
    if (!vertexByKey.has(key)) {
      vertexByKey.set(key, positions.length / 3);
      positions.push(...point);
    }
    weldedVertices.push(vertexByKey.get(key));
  }
  for (let offset = 0; offset < template.indices.length; offset += 3) {
    const a = weldedVertices[template.indices[offset]];
    const b = weldedVertices[template.indices[offset + 1]];
    const c = weldedVertices[template.indices[offset + 2]];
    if (a !== b && b !== c && c !== a) {
      indices.push(a, b, c);
    }
  }
  return { positions, indices };
}

/** Maps the start of each edge that has no opposite edge to its end. */
function findBoundaryEdges({ positions, indices }) {
  const getEnd = offset => indices[offset % 3 === 2 ? offset - 2 : offset + 1];
  const getEdgeKey = (start, end) => start * positions.length + end;
  const edgeKeys = new Set(
    indices.map((start, offset) => getEdgeKey(start, getEnd(offset))),
  );
  const endByStart = new Map();
  indices.forEach((start, offset) => {
    if (!edgeKeys.has(getEdgeKey(getEnd(offset), start))) {
      endByStart.set(start, getEnd(offset));
    }
  });
  return endByStart;
}

/** Fills each opening, which must be convex, with a fan of triangles. */
function capOpenings(mesh) {
  const endByStart = findBoundaryEdges(mesh);
  for (const [apex, second] of endByStart) {
    let vertex = second;
    while (endByStart.get(vertex) !== apex) {
      const nextVertex = endByStart.get(vertex);
      mesh.indices.push(apex, nextVertex, vertex);
      endByStart.delete(vertex);
      vertex = nextVertex;
    }
    endByStart.delete(vertex);
  }
}

/** Returns a shape template as a watertight `mesh`, with the size of its bounds as `extent`. */
export function closeTemplate(template) {
  if (!closedByTemplate.has(template)) {
    const mesh = weldVertices(template);
    capOpenings(mesh);
    closedByTemplate.set(template, {
      mesh: {
        positions: Float32Array.from(mesh.positions),
        indices: Uint32Array.from(mesh.indices),
      },
      extent: new Box3().setFromArray(mesh.positions).getSize(new Vector3()),
    });
  }
  return closedByTemplate.get(template);
}
