/*
 * The surface around one lattice point depends only on the eight cells that meet there.
 *
 * Octant: one of those cells, with bit `axis` set if it is on the positive side of the point.
 * Configuration: a byte with bit `octant` set for each solid cell.
 * Face: `octant * 3 + axis`, the side of a solid octant that faces its empty neighbour on `axis`.
 * Fan: a closed ring of faces around the point. Voxels that touch only along an edge or at a
 * corner give a point several fans, and each fan needs a vertex of its own.
 */
export const FACES_PER_CONFIGURATION = 24;

const AXES = [0, 1, 2];

/** Returns the face that continues the surface across the edge that runs along `edgeAxis`. */
function findAdjacentFace(isSolid, face, edgeAxis) {
  const octant = Math.floor(face / 3);
  const normalAxis = face % 3;
  const sideAxis = 3 - normalAxis - edgeAxis;
  const sideOctant = octant ^ (1 << sideAxis);
  const diagonalOctant = sideOctant ^ (1 << normalAxis);
  // Testing the side first keeps two diagonal voxels apart: each wraps around its own edge.
  if (!isSolid(sideOctant)) {
    return octant * 3 + sideAxis;
  }
  return isSolid(diagonalOctant)
    ? diagonalOctant * 3 + sideAxis
    : sideOctant * 3 + normalAxis;
}

function collectFan(isSolid, firstFace) {
  const faces = [firstFace];
  for (let index = 0; index < faces.length; index++) {
    for (let edgeAxis = 0; edgeAxis < 3; edgeAxis++) {
      if (edgeAxis !== faces[index] % 3) {
        const adjacentFace = findAdjacentFace(isSolid, faces[index], edgeAxis);
        if (!faces.includes(adjacentFace)) {
          faces.push(adjacentFace);
        }
      }
    }
  }
  return faces;
}

/** Returns, for each axis, the side (-1, 0 or 1) of the point on which the fan mostly lies. */
function getFanDirection(faces) {
  return AXES.map(axis =>
    Math.sign(
      faces
        .filter(face => face % 3 !== axis)
        .reduce(
          (sum, face) => sum + ((Math.floor(face / 3) >> axis) & 1 ? 1 : -1),
          0,
        ),
    ),
  );
}

/** Returns a mask of the axes along which the face's edge is shared with its own fan twice. */
function findPinchedEdges(isSolid, face, fan) {
  const octant = Math.floor(face / 3);
  const normalAxis = face % 3;
  return AXES.filter(edgeAxis => edgeAxis !== normalAxis).reduce(
    (mask, edgeAxis) => {
      const sideOctant = octant ^ (1 << (3 - normalAxis - edgeAxis));
      const diagonalOctant = sideOctant ^ (1 << normalAxis);
      const isPinched =
        !isSolid(sideOctant) && fan.includes(diagonalOctant * 3 + normalAxis);
      return isPinched ? mask | (1 << edgeAxis) : mask;
    },
    0,
  );
}

/**
 * @returns {{ directions: number[][], faceEntries: Uint8Array }} `directions` has, for each fan,
 *   the way to move its vertex. `faceEntries` has, for each face, `fanIndex | pinchedAxes << 2`.
 */
export function analyzeConfiguration(configuration) {
  const isSolid = octant => ((configuration >> octant) & 1) === 1;
  const fans = [];
  const faceEntries = new Uint8Array(FACES_PER_CONFIGURATION);
  faceEntries.forEach((_, face) => {
    const octant = Math.floor(face / 3);
    if (!isSolid(octant) || isSolid(octant ^ (1 << face % 3))) {
      return;
    }
    let fanIndex = fans.findIndex(fan => fan.includes(face));
    if (fanIndex === -1) {
      fanIndex = fans.push(collectFan(isSolid, face)) - 1;
    }
    faceEntries[face] =
      fanIndex | (findPinchedEdges(isSolid, face, fans[fanIndex]) << 2);
  });
  const directions = fans.length > 1 ? fans.map(getFanDirection) : [[0, 0, 0]];
  return { directions, faceEntries };
}
