import { Group, Vector3 } from 'three';
import { createSoftDiscs } from '../../../components/viewport/shapes/createSoftDiscs';
import {
  buildMesh,
  ShapeBatch,
} from '../../../components/viewport/shapes/ShapeBatch';

/** Height of a decal above the ground: several steps of a 16-bit depth buffer. */
const DECAL_LIFT = 0.03;

/**
 * Collects a scene as one static mesh (`batch`), one mesh of ground decals and one mesh
 * per moving part. All three follow the transform of the enclosing `batch.addGroup`.
 */
export class SceneAssembler {
  constructor({ detail = 1 } = {}) {
    this.detail = detail;
    this.batch = new ShapeBatch({ detail });
    this.root = new Group();
    this.decals = [];
    this.animators = [];
  }

  /** Adds a soft ellipse on the ground at `position`. */
  addDecal({ position = [0, 0, 0], radius, depthRadius = radius, ...style }) {
    const { groupMatrix } = this.batch;
    const scale = groupMatrix.getMaxScaleOnAxis();
    const { x, y, z } = new Vector3(...position).applyMatrix4(groupMatrix);
    this.decals.push({
      ...style,
      position: [x, y + DECAL_LIFT, z],
      radius: radius * scale,
      depthRadius: depthRadius * scale,
    });
  }

  /** Adds a shadow, displaced away from the sun by a fraction of its radius. */
  addShadow({ position: [x, y, z] = [0, 0, 0], ...size }) {
    const position = [x + size.radius * 0.14, y, z];
    this.addDecal({ color: '#17503F', opacity: 0.26, ...size, position });
  }

  /** Adds `object` at `position`; `animate(object, seconds)` moves it relative to there. */
  addObject(object, { position = [0, 0, 0], animate }) {
    const anchor = new Group().add(object);
    anchor.position.fromArray(position);
    anchor.applyMatrix4(this.batch.groupMatrix);
    this.root.add(anchor);
    if (animate) {
      this.animators.push(seconds => animate(object, seconds));
    }
  }

  /** Adds the shapes of `addShapes(batch)` as a mesh of their own; see `addObject`. */
  addMovingPart({ addShapes, isLit, ...placement }) {
    this.addObject(
      buildMesh(addShapes, { detail: this.detail, isLit }),
      placement,
    );
  }

  /** @returns {{ root: Group, update: (seconds: number) => void }} posed at 0 s */
  createScene() {
    const { root, animators, batch, decals, detail } = this;
    if (batch.shapes.length > 0) {
      root.add(batch.createMesh());
    }
    if (decals.length > 0) {
      root.add(createSoftDiscs(decals, { detail }));
    }
    const update = seconds => animators.forEach(animate => animate(seconds));
    update(0);
    return { root, update };
  }
}
