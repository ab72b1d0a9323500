/** Shapes that face +Z and are too detailed for the app. */
import {
  BufferGeometry,
  ExtrudeGeometry,
  Shape,
  Vector2,
  Vector3,
} from 'three';
import { addTaperedTube } from '../../../src/components/viewport/shapes/addTaperedTube';
import { STAR_OUTLINE } from '../../../src/modeling/shapes/outlines';
import { sceneColors } from '../../../src/modeling/shapes/sceneColors';

function addGeometry(batch, color, geometry, transform) {
  const { position, normal } = geometry.attributes;
  const indices = Array.from({ length: position.count }, (_, index) => index);
  batch.addTemplate(
    { positions: position.array, normals: normal.array, indices },
    color,
    transform,
  );
}

function createRoundedShape(outline, cornerRadius) {
  const points = outline.map(point => new Vector2(...point));
  const shape = new Shape();
  points.forEach((corner, index) => {
    const [start, end] = [index - 1, (index + 1) % points.length].map(
      neighborIndex => {
        const edge = points.at(neighborIndex).clone().sub(corner);
        return edge
          .setLength(Math.min(cornerRadius, edge.length() * 0.49))
          .add(corner);
      },
    );
    shape[index === 0 ? 'moveTo' : 'lineTo'](start.x, start.y);
    shape.quadraticCurveTo(corner.x, corner.y, end.x, end.y);
  });
  return shape;
}

/** Extrudes `outline` with rounded corners and edges. The front face lies at z = 0. */
export function addPlate(batch, color, options) {
  const { outline, cornerRadius = 0.1, depth = 0.08, bevel = 0.05 } = options;
  const geometry = new ExtrudeGeometry(
    createRoundedShape(outline, cornerRadius),
    {
      depth,
      bevelSize: bevel,
      bevelThickness: bevel,
      bevelSegments: 8,
    },
  ).translate(0, 0, -depth - bevel);
  addGeometry(batch, color, geometry, options);
}

/** A round stroke through the XY `points`. */
export function addStroke(batch, color, points, radius, transform) {
  addTaperedTube(
    batch,
    color,
    points.map(point => [...point, radius]),
    transform,
  );
}

/** A gold star of radius 1, with light and dark facets on a rounded plate. */
export function addStar(batch, transform = {}) {
  batch.addGroup(transform, () => {
    addPlate(batch, ['#F08A00', '#FFC21F'], {
      outline: STAR_OUTLINE,
      cornerRadius: 0.14,
      bevel: 0.1,
    });
    STAR_OUTLINE.forEach((point, index) => {
      const facet = new BufferGeometry().setFromPoints(
        [
          new Vector3(0, 0, 0.18),
          new Vector3(...STAR_OUTLINE.at(index - 1), 0).multiplyScalar(0.88),
          new Vector3(...point, 0).multiplyScalar(0.88),
        ].reverse(),
      );
      facet.computeVertexNormals();
      addGeometry(batch, index % 2 === 0 ? '#FFDA3D' : '#FFBA1A', facet, {});
    });
  });
}

export function addHeart(batch, transform) {
  addPlate(batch, ['#E5305F', '#FF6B8B'], {
    outline: [
      [0, -1],
      [1.15, 0.05],
      [0.95, 0.9],
      [0.25, 0.95],
      [0.02, 0.5],
      [-0.02, 0.5],
      [-0.25, 0.95],
      [-0.95, 0.9],
      [-1.15, 0.05],
      [-0.02, -1],
    ],
    cornerRadius: 0.6,
    bevel: 0.14,
    ...transform,
  });
}

export function addTick(batch, color, transform) {
  addPlate(batch, color, {
    outline: [
      [-0.9, 0],
      [-0.25, -0.65],
      [0.95, 0.5],
      [0.68, 0.78],
      [-0.25, -0.12],
      [-0.62, 0.28],
    ],
    ...transform,
  });
}

/** A thought bubble about 2 units wide, whose trail leads to the lower left. */
export function addThoughtBubble(
  batch,
  { color = sceneColors.white, ...transform },
) {
  batch.addGroup(transform, () =>
    [
      [0, 0, 0.62],
      [-0.6, -0.05, 0.4],
      [0.62, -0.02, 0.4],
      [-0.32, 0.36, 0.38],
      [0.28, 0.38, 0.42],
      [-0.25, -0.3, 0.36],
      [0.3, -0.3, 0.36],
      [-0.6, -0.8, 0.15],
      [-0.85, -1.02, 0.09],
    ].forEach(([x, y, radius]) =>
      batch.addSphere(color, {
        radius,
        scale: [1, 1, 0.4],
        position: [x, y, 0],
      }),
    ),
  );
}
