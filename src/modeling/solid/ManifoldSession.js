/** Manifold's heap starts at 16 MiB and never shrinks. */
const MAX_RETAINED_HEAP_BYTES = 32 * 1024 * 1024;

let sharedModule = null;

/** The five unit primitives other than text stay in each instance's heap, by node type. */
const unitSolidsByModule = new WeakMap();

function getOrCreate(map, key, createValue) {
  if (!map.has(key)) {
    map.set(key, createValue());
  }
  return map.get(key);
}

/** Loads Manifold on first use. dev/scripts/buildGeometry.mjs writes the required file. */
export function getManifoldModule() {
  sharedModule ??= require('./generated/manifold.cjs')();
  return sharedModule;
}

/**
 * Owns the Manifold objects of one evaluation, which live outside the garbage collector.
 * Every operation frees its operands, and `close()` frees what remains.
 */
export class ManifoldSession {
  constructor() {
    this.module = null;
    this.manifolds = new Set();
    this.manifoldsBySurface = new Map();
  }

  /** Manifold evaluates lazily; counting triangles makes the work happen in this step. */
  adopt(manifold, operands = []) {
    this.manifolds.add(manifold);
    manifold.numTri();
    operands.forEach(operand => this.free(operand));
    return manifold;
  }

  free(manifold) {
    this.manifolds.delete(manifold);
    manifold.delete();
  }

  /** Only a surface that is not a primitive's can have duplicate vertices along its seams. */
  importSurface({ surface, node }) {
    const mesh = new this.module.Mesh({
      numProp: 3,
      vertProperties: Float32Array.from(surface.positions),
      triVerts: Uint32Array.from(surface.indices),
    });
    return this.module.Manifold(node ? mesh : mesh.merge());
  }

  getUnitSolid(leaf) {
    const type = leaf.node?.type;
    if (!type || type === 'text') {
      return getOrCreate(this.manifoldsBySurface, leaf.surface, () =>
        this.adopt(this.importSurface(leaf)),
      );
    }
    const unitSolids = getOrCreate(
      unitSolidsByModule,
      this.module,
      () => new Map(),
    );
    return getOrCreate(unitSolids, type, () => this.importSurface(leaf));
  }

  createSolid(leaf, matrixElements) {
    this.module ??= getManifoldModule();
    return this.adopt(this.getUnitSolid(leaf).transform(matrixElements));
  }

  unionSolids(solids) {
    return solids.length === 1
      ? solids[0]
      : this.adopt(this.module.Manifold.union(solids), solids);
  }

  subtractSolids(base, cutter) {
    return this.adopt(base.subtract(cutter), [base, cutter]);
  }

  extractSurface(solid) {
    const { vertProperties, triVerts } = solid.getMesh64();
    this.free(solid);
    return { positions: vertProperties, indices: triVerts };
  }

  close() {
    this.manifolds.forEach(manifold => this.free(manifold));
    // Dropping the instance returns its heap. Open sessions keep their own reference to it.
    if (sharedModule?.getHeapSize() > MAX_RETAINED_HEAP_BYTES) {
      sharedModule = null;
    }
  }
}
