import {
  CylinderGeometry,
  ExtrudeGeometry,
  LatheGeometry,
  Shape,
  SphereGeometry,
  TorusGeometry,
  Vector2,
} from 'three';

/** @typedef {{ positions: ArrayLike<number>, normals: ArrayLike<number>, indices: ArrayLike<number> }} ShapeTemplate */

const templateCache = new Map();

function getCachedTemplate(key, createTemplate) {
  if (!templateCache.has(key)) {
    templateCache.set(key, createTemplate());
  }
  return templateCache.get(key);
}

function convertGeometry({ attributes: { position, normal }, index }) {
  return {
    positions: position.array,
    normals: normal.array,
    indices: index
      ? index.array
      : Array.from({ length: position.count }, (_, vertex) => vertex),
  };
}

const toVectors = points => points.map(([x, y]) => new Vector2(x, y));

/** Unit-radius sphere, or its upper half. */
export function getSphereTemplate(segmentCount, isHemisphere) {
  const sweep = isHemisphere ? Math.PI / 2 : Math.PI;
  const rowCount = Math.ceil(segmentCount * (isHemisphere ? 0.3 : 0.6));
  return getCachedTemplate(`sphere:${segmentCount}:${isHemisphere}`, () =>
    convertGeometry(
      new SphereGeometry(1, segmentCount, rowCount, 0, 2 * Math.PI, 0, sweep),
    ),
  );
}

/** A leaf that rises from the origin and arches over toward +Z, ending near z = 1. */
export function getFrondTemplate(segmentCount) {
  const [halfWidth, halfThickness, archRadius] = [0.2, 0.06, 0.58];
  return getCachedTemplate(`frond:${segmentCount}`, () => {
    const geometry = new SphereGeometry(1, segmentCount, segmentCount);
    const { position } = geometry.attributes;
    const startAngle = -0.85;
    for (let vertex = 0; vertex < position.count; vertex++) {
      const length = (position.getY(vertex) + 1) / 2;
      const angle = startAngle + length * 2.1;
      const radius = archRadius - position.getZ(vertex) * halfThickness;
      position.setXYZ(
        vertex,
        position.getX(vertex) * halfWidth * (1.2 - length * 0.5),
        radius * Math.cos(angle) - archRadius * Math.cos(startAngle),
        radius * Math.sin(angle) - archRadius * Math.sin(startAngle),
      );
    }
    geometry.computeVertexNormals();
    const template = convertGeometry(geometry);
    // Tilting normals upward lightens the underside and gives unused pole vertices a normal.
    for (let offset = 1; offset < template.normals.length; offset += 3) {
      template.normals[offset] += 0.3;
    }
    return template;
  });
}

/** Cylinder of base radius 1 from y = 0 to y = 1, with top radius `taper`. */
export function getCylinderTemplate(segmentCount, taper) {
  return getCachedTemplate(`cylinder:${segmentCount}:${taper}`, () =>
    convertGeometry(
      new CylinderGeometry(taper, 1, 1, segmentCount).translate(0, 0.5, 0),
    ),
  );
}

/** Torus of radius 1 in the XY plane, swept anticlockwise from +X by `arc`. */
export function getTorusTemplate(segmentCount, sideCount, tubeRatio, arc) {
  const key = `torus:${segmentCount}:${sideCount}:${tubeRatio}:${arc}`;
  return getCachedTemplate(key, () =>
    convertGeometry(
      new TorusGeometry(1, tubeRatio, sideCount, segmentCount, arc),
    ),
  );
}

/** Revolves `profile`, a bottom-to-top list of [radius, y], about the Y axis. */
export function getLatheTemplate(segmentCount, profile, startAngle, arc) {
  const key = `lathe:${segmentCount}:${profile}:${startAngle}:${arc}`;
  return getCachedTemplate(key, () =>
    convertGeometry(
      new LatheGeometry(toVectors(profile), segmentCount, startAngle, arc),
    ),
  );
}

/** Extrudes the XY polygon `outline` from z = -0.5 to z = 0.5. */
export function getPrismTemplate(outline) {
  return getCachedTemplate(`prism:${outline}`, () =>
    convertGeometry(
      new ExtrudeGeometry(new Shape(toVectors(outline)), {
        depth: 1,
        bevelEnabled: false,
      }).translate(0, 0, -0.5),
    ),
  );
}

/** Eight sphere octants with duplicated seams; `signs` holds each vertex's octant. */
function createOctantGrid(stepCount) {
  const normals = [];
  const signs = [];
  const indices = [];
  const span = stepCount + 1;
  const columnCount = 4 * span;
  const rowCount = 2 * span;
  const toAngle = step =>
    ((step - Math.floor(step / span)) * Math.PI) / 2 / stepCount;

  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const quadrant = Math.floor(column / span);
      const ringRadius = Math.sin(toAngle(row));
      normals.push(
        ringRadius * Math.sin(toAngle(column)),
        Math.cos(toAngle(row)),
        ringRadius * Math.cos(toAngle(column)),
      );
      signs.push(
        quadrant < 2 ? 1 : -1,
        row < span ? 1 : -1,
        quadrant % 3 === 0 ? 1 : -1,
      );
      if (row > 0) {
        const lower = row * columnCount + column;
        const lowerNext = row * columnCount + ((column + 1) % columnCount);
        const isSeam = column % span === stepCount;
        if (isSeam || row < rowCount - 1) {
          indices.push(lower - columnCount, lower, lowerNext);
        }
        if (isSeam || row > 1) {
          indices.push(lower - columnCount, lowerNext, lowerNext - columnCount);
        }
      }
    }
  }
  const bottom = (rowCount - 1) * columnCount;
  indices.push(0, span, 2 * span, 0, 2 * span, 3 * span);
  indices.push(bottom, bottom + 2 * span, bottom + span);
  indices.push(bottom, bottom + 3 * span, bottom + 2 * span);
  return { normals, signs, indices };
}

/** Centred box whose edges are rounded by `radius` in `stepCount` steps. */
export function getBoxTemplate(stepCount, size, radius) {
  return getCachedTemplate(`box:${stepCount}:${size}:${radius}`, () => {
    const { normals, signs, indices } = getCachedTemplate(
      `octants:${stepCount}`,
      () => createOctantGrid(stepCount),
    );
    const positions = new Float32Array(normals.length);
    for (let offset = 0; offset < positions.length; offset++) {
      positions[offset] =
        normals[offset] * radius +
        signs[offset] * (size[offset % 3] / 2 - radius);
    }
    return { positions, normals, indices };
  });
}
