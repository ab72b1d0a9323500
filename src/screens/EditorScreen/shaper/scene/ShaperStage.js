import {
  BoxGeometry,
  Group,
  Mesh,
  MeshLambertMaterial,
  PlaneGeometry,
  Vector4,
} from 'three';
import { PartMeshes } from '../../../../components/viewport/PartMeshes';
import { colors } from '../../../../theme';
import { createFloorMaterial, createHoleMaterial } from './materials';

const MIN_HALF_SIDE_MM = 50;
const GROWTH_STEP_MM = 10;
const BORDER_MM = 0.3;
const SLAB_THICKNESS_MM = 1.6;
/** A shadow is one more draw call per part, so a crowded design has none. */
const MAX_SHADOW_COUNT = 60;

function createGroup(name, renderOrder) {
  return Object.assign(new Group(), { name, renderOrder });
}

/** Parts that ignore their colour all take this one, and so share a material. */
function removeColors(parts) {
  return parts.map(part => ({ ...part, color: '' }));
}

/**
 * The workplane and the shapes on it. The workplane is drawn first and without depth, since
 * shapes rest on it, then again translucent and with depth, which fades whatever is below it.
 */
export class ShaperStage {
  constructor() {
    this.extent = new Vector4();
    this.workplane = this.createWorkplane();
    this.shadows = new PartMeshes(createGroup('shadows', -1), () =>
      createFloorMaterial(this.extent, { shadowStrength: 0.7 }),
    );
    this.solids = new PartMeshes(createGroup('solids', 0));
    this.hiddenHoles = new PartMeshes(createGroup('hiddenHoles', 1), () =>
      createHoleMaterial({ opacity: 0.3, depthTest: false }),
    );
    this.holes = new PartMeshes(createGroup('holes', 2), () =>
      createHoleMaterial({ opacity: 0.55, depthTest: true }),
    );
    this.layers = [this.shadows, this.solids, this.hiddenHoles, this.holes];
    this.root = new Group().add(
      this.workplane,
      ...this.layers.map(layer => layer.group),
    );
  }

  createWorkplane() {
    this.slab = new Mesh(
      new BoxGeometry(1, SLAB_THICKNESS_MM, 1),
      new MeshLambertMaterial({
        color: colors.buildPlate.edge,
        depthTest: false,
        depthWrite: false,
      }),
    );
    this.slab.position.y = -SLAB_THICKNESS_MM / 2;
    this.slab.renderOrder = -1;
    const plane = new PlaneGeometry().rotateX(-Math.PI / 2);
    return createGroup('workplane', -2).add(
      this.slab,
      new Mesh(plane, createFloorMaterial(this.extent)),
      new Mesh(plane, createFloorMaterial(this.extent, { opacity: 0.6 })),
    );
  }

  setParts({ solids, holes }) {
    this.solids.setParts(solids);
    this.shadows.setParts(
      solids.length <= MAX_SHADOW_COUNT ? removeColors(solids) : [],
    );
    this.hiddenHoles.setParts(removeColors(holes));
    this.holes.setParts(removeColors(holes));
  }

  /** Grows the workplane to hold `bounds`, which is null for an empty design. */
  fitWorkplane(bounds) {
    const getReach = distance =>
      BORDER_MM +
      Math.max(
        MIN_HALF_SIDE_MM,
        (Math.ceil(distance / GROWTH_STEP_MM) + 1) * GROWTH_STEP_MM,
      );
    const [minX, minZ] = [0, 2].map(
      axis => -getReach(-(bounds?.min[axis] ?? 0)),
    );
    const [maxX, maxZ] = [0, 2].map(axis => getReach(bounds?.max[axis] ?? 0));
    this.extent.set(minX, minZ, maxX, maxZ);
    this.workplane.position.set((minX + maxX) / 2, 0, (minZ + maxZ) / 2);
    this.workplane.scale.set(maxX - minX, 1, maxZ - minZ);
  }

  setCameraHeight(height) {
    this.slab.visible = height > -SLAB_THICKNESS_MM;
    this.shadows.group.visible = height > 0;
  }

  dispose() {
    this.layers.forEach(layer => layer.dispose());
    this.workplane.children.forEach(({ geometry, material }) => {
      geometry.dispose();
      material.dispose();
    });
  }
}
