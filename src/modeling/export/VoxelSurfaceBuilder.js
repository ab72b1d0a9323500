import { ROW_STRIDE_Z } from '../voxel/chunkFaces';
import { BIT_INDICES, GRID_SIZE } from '../voxel/gridLayout';
import { analyzeConfiguration } from './vertexFans';

/** How far each side of an edge or corner contact retreats, in voxels. */
const CONTACT_OFFSET = 0.005;
const LATTICE_SIZE = GRID_SIZE + 1;
const LATTICE_AREA = LATTICE_SIZE * LATTICE_SIZE;

const analysesByConfiguration = new Array(256).fill(null);

function growArray(array, minLength) {
  const grownArray = new array.constructor(Math.ceil(minLength * 1.25));
  grownArray.set(array);
  return grownArray;
}

/** Describes the four corners of a face, anticlockwise from outside, relative to its voxel. */
function describeCorners({ axis, sign, axisU, axisV, isReversed }) {
  const first = sign > 0 ? 1 << axis : 0;
  const second = 1 << (isReversed ? axisV : axisU);
  const fourth = 1 << (isReversed ? axisU : axisV);
  return [first, first | second, first | second | fourth, first | fourth].map(
    corner => {
      const offset = [corner & 1, (corner >> 1) & 1, corner >> 2];
      return {
        offset,
        latticeOffset:
          offset[0] + LATTICE_SIZE * offset[1] + LATTICE_AREA * offset[2],
        rowOffset: offset[1] + ROW_STRIDE_Z * offset[2],
        face: (corner ^ 7) * 3 + axis,
      };
    },
  );
}

/**
 * Builds a closed, manifold, indexed triangle mesh from unit voxel faces, in print coordinates.
 * vertexFans.js explains how contacts are separated.
 */
export class VoxelSurfaceBuilder {
  constructor({ min, max }, scale, faceCount) {
    this.scale = scale;
    this.origin = [(min[0] + max[0]) / 2, min[1], (min[2] + max[2]) / 2];
    this.positions = new Float32Array((faceCount + 8) * 3);
    this.indices = new Uint32Array(faceCount * 6);
    this.vertexCount = 0;
    this.indexCount = 0;
    /** For each lattice point, `firstVertexIndex << 8 | configuration`; 0 until it is used. */
    this.latticePoints = new Int32Array(LATTICE_AREA * LATTICE_SIZE);
    this.midpointIndices = new Map();
  }

  /** Adds a vertex given in grid coordinates: scene (x, y, z) becomes print (x, -z, y). */
  addVertex(x, y, z) {
    const offset = this.vertexCount * 3;
    if (offset + 3 > this.positions.length) {
      this.positions = growArray(this.positions, offset + 3);
    }
    const { positions, origin, scale } = this;
    positions[offset] = (x - origin[0]) * scale;
    positions[offset + 1] = (origin[2] - z) * scale;
    positions[offset + 2] = (y - origin[1]) * scale;
    return this.vertexCount++;
  }

  addTriangle(first, second, third) {
    if (this.indexCount + 3 > this.indices.length) {
      this.indices = growArray(this.indices, this.indexCount + 3);
    }
    const { indices, indexCount } = this;
    indices[indexCount] = first;
    indices[indexCount + 1] = second;
    indices[indexCount + 2] = third;
    this.indexCount = indexCount + 3;
  }

  /** Adds one vertex for each fan at a corner of a voxel, and returns its `latticePoints` entry. */
  addLatticePoint(solidRows, voxelRow, cellIndex, { offset, rowOffset }) {
    const row = voxelRow + rowOffset;
    const shift = (cellIndex & 15) + offset[0];
    const configuration =
      ((solidRows[row - ROW_STRIDE_Z - 1] >> shift) & 3) |
      (((solidRows[row - ROW_STRIDE_Z] >> shift) & 3) << 2) |
      (((solidRows[row - 1] >> shift) & 3) << 4) |
      (((solidRows[row] >> shift) & 3) << 6);
    if (analysesByConfiguration[configuration] === null) {
      analysesByConfiguration[configuration] =
        analyzeConfiguration(configuration);
    }
    const { directions } = analysesByConfiguration[configuration];
    const entry = (this.vertexCount << 8) | configuration;
    for (let fanIndex = 0; fanIndex < directions.length; fanIndex++) {
      const direction = directions[fanIndex];
      this.addVertex(
        (cellIndex & 63) + offset[0] + direction[0] * CONTACT_OFFSET,
        ((cellIndex >> 6) & 63) + offset[1] + direction[1] * CONTACT_OFFSET,
        (cellIndex >> 12) + offset[2] + direction[2] * CONTACT_OFFSET,
      );
    }
    return entry;
  }

  /** Adds a chunk's faces of one direction, and returns how many there were. */
  addFaces({ solidRows, surfaceRows, surfaceCells }, faceRows, direction) {
    const { latticePoints } = this;
    const corners = describeCorners(direction);
    const vertexIndices = [0, 0, 0, 0];
    const faceEntries = [0, 0, 0, 0];
    let faceCount = 0;
    for (let index = 0; index < surfaceRows.length; index++) {
      const row = surfaceRows[index];
      for (let bits = faceRows[row]; bits !== 0; bits &= bits - 1) {
        const cellIndex = surfaceCells[index] + BIT_INDICES[bits & -bits];
        const latticeIndex =
          (cellIndex & 63) +
          LATTICE_SIZE * ((cellIndex >> 6) & 63) +
          LATTICE_AREA * (cellIndex >> 12);
        for (let cornerIndex = 0; cornerIndex < 4; cornerIndex++) {
          const corner = corners[cornerIndex];
          let entry = latticePoints[latticeIndex + corner.latticeOffset];
          if (entry === 0) {
            entry = this.addLatticePoint(solidRows, row, cellIndex, corner);
            latticePoints[latticeIndex + corner.latticeOffset] = entry;
          }
          const faceEntry =
            analysesByConfiguration[entry & 255].faceEntries[corner.face];
          faceEntries[cornerIndex] = faceEntry;
          vertexIndices[cornerIndex] = (entry >> 8) + (faceEntry & 3);
        }
        // Every edge joins an even corner to an odd one, and is pinched only if both ends are.
        if (
          ((faceEntries[0] | faceEntries[2]) &
            (faceEntries[1] | faceEntries[3])) >>
            2 ===
          0
        ) {
          this.addTriangle(
            vertexIndices[0],
            vertexIndices[1],
            vertexIndices[2],
          );
          this.addTriangle(
            vertexIndices[0],
            vertexIndices[2],
            vertexIndices[3],
          );
        } else {
          this.addPinchedFace(cellIndex, corners, vertexIndices, faceEntries);
        }
        faceCount += 1;
      }
    }
    return faceCount;
  }

  /**
   * Two diagonal voxels that are joined around both ends of their common edge share both of its
   * vertices. Each then gets its own midpoint on that edge, moved toward its centre.
   */
  addPinchedFace(cellIndex, corners, vertexIndices, faceEntries) {
    const outline = [];
    let apex = 0;
    for (let start = 0; start < 4; start++) {
      const end = (start + 1) & 3;
      const startOffset = corners[start].offset;
      const endOffset = corners[end].offset;
      const edgeAxis = startOffset.findIndex(
        (value, axis) => value !== endOffset[axis],
      );
      outline.push(vertexIndices[start]);
      if (faceEntries[start] & faceEntries[end] & (4 << edgeAxis)) {
        apex =
          outline.push(
            this.getMidpointIndex(cellIndex, startOffset, edgeAxis),
          ) - 1;
      }
    }
    // A fan from a midpoint has no sliver along an edge.
    for (let step = 1; step < outline.length - 1; step++) {
      const next = (apex + step) % outline.length;
      this.addTriangle(
        outline[apex],
        outline[next],
        outline[(next + 1) % outline.length],
      );
    }
  }

  getMidpointIndex(cellIndex, cornerOffset, edgeAxis) {
    const offset = cornerOffset.map((value, axis) =>
      axis === edgeAxis ? 0.5 : value,
    );
    const key =
      cellIndex * 32 + 2 * (offset[0] + 3 * offset[1] + 9 * offset[2]);
    if (!this.midpointIndices.has(key)) {
      const cell = [cellIndex & 63, (cellIndex >> 6) & 63, cellIndex >> 12];
      const point = offset.map(
        (value, axis) => cell[axis] + value + (1 - 2 * value) * CONTACT_OFFSET,
      );
      this.midpointIndices.set(
        key,
        this.addVertex(point[0], point[1], point[2]),
      );
    }
    return this.midpointIndices.get(key);
  }

  /** @returns {import('./writeStl').TriangleMesh} */
  getMesh() {
    return {
      positions: this.positions.subarray(0, this.vertexCount * 3),
      indices: this.indices.subarray(0, this.indexCount),
    };
  }
}
