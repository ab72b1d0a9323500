import {
  Box3,
  BufferAttribute,
  BufferGeometry,
  Mesh,
  Sphere,
  Vector3,
} from 'three';

import {
  CHUNK_COUNT,
  CHUNK_SIZE,
  getChunkOrigin,
} from '../../modeling/voxel/gridLayout';
import {
  BYTES_PER_QUAD,
  getQuadIndices,
  meshChunk,
  UPPER_END_FLAG,
} from '../../modeling/voxel/meshChunk';

/** Hides the flag bits from three's CPU-side readers, such as Box3 and Raycaster. */
class PackedVertexAttribute extends BufferAttribute {
  getX(index) {
    return super.getX(index) % UPPER_END_FLAG;
  }

  getY(index) {
    return super.getY(index) % UPPER_END_FLAG;
  }

  getZ(index) {
    return super.getZ(index) % UPPER_END_FLAG;
  }
}

function createChunkGeometry(vertices, chunkIndex) {
  const geometry = new BufferGeometry();
  // One GPU buffer under two names: three requires `position`, and the material reads four bytes.
  const attribute = new PackedVertexAttribute(vertices, 4);
  geometry.setAttribute('position', attribute);
  geometry.setAttribute('packedVertex', attribute);
  geometry.setIndex(
    new BufferAttribute(getQuadIndices(vertices.length / BYTES_PER_QUAD), 1),
  );
  // Set here, or three would visit every vertex to cull the chunk.
  const min = new Vector3(...getChunkOrigin(chunkIndex));
  const box = new Box3(min, min.clone().addScalar(CHUNK_SIZE));
  geometry.boundingSphere = box.getBoundingSphere(new Sphere());
  return geometry;
}

/** Keeps one mesh in `parent` for each chunk of `grid` that has an exposed face. */
export class ChunkMeshes {
  constructor(parent, grid, material) {
    this.parent = parent;
    this.grid = grid;
    this.material = material;
    this.meshes = new Array(CHUNK_COUNT).fill(null);
    this.meshedVersions = new Array(CHUNK_COUNT).fill(-1);
  }

  remeshDirtyChunks() {
    const { chunkVersions } = this.grid;
    for (let chunkIndex = 0; chunkIndex < CHUNK_COUNT; chunkIndex++) {
      if (this.meshedVersions[chunkIndex] !== chunkVersions[chunkIndex]) {
        this.meshedVersions[chunkIndex] = chunkVersions[chunkIndex];
        this.remeshChunk(chunkIndex);
      }
    }
  }

  remeshChunk(chunkIndex) {
    this.removeMesh(chunkIndex);
    const vertices = meshChunk(this.grid, chunkIndex);
    if (vertices.length > 0) {
      const mesh = new Mesh(
        createChunkGeometry(vertices, chunkIndex),
        this.material,
      );
      this.meshes[chunkIndex] = mesh;
      this.parent.add(mesh);
    }
  }

  removeMesh(chunkIndex) {
    const mesh = this.meshes[chunkIndex];
    if (mesh) {
      this.parent.remove(mesh);
      mesh.geometry.dispose();
      this.meshes[chunkIndex] = null;
    }
  }

  dispose() {
    this.meshes.forEach((_, chunkIndex) => this.removeMesh(chunkIndex));
  }
}
