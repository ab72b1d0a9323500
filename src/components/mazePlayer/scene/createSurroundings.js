import { Group } from 'three';
import { buildMesh } from '../../viewport/shapes/ShapeBatch';
import { getNoise, GROUND_Y } from './themes/themeShapes';

export const BACKDROP_RADIUS = 34;
const PROP_VARIANT_COUNT = 30;
const PROP_SPACING = 2.1;

/** Three rows beyond the top and bottom borders, which a portrait screen shows, and one on each side. */
function listPropPositions({ width, height }) {
  const positions = [];
  for (let x = -2.4; x < width + 2; x += PROP_SPACING) {
    positions.push([x, -2.4], [x + 1, -4.4], [x, -6.6]);
    positions.push([x, height + 2], [x + 1, height + 3.8], [x, height + 5.6]);
  }
  for (let z = 0; z < height; z += PROP_SPACING) {
    positions.push([-2.6, z], [width + 1.6, z]);
  }
  return positions;
}

/** The props outside the border, and the ground and sky. */
export function createSurroundings(layout, theme) {
  const props = buildMesh(
    batch =>
      listPropPositions(layout).forEach(([x, z], index) =>
        batch.addGroup(
          {
            position: [x + getNoise(index) * 0.5, GROUND_Y, z],
            scale: 0.8 + getNoise(-index) * 0.35,
          },
          () =>
            theme.addProp(
              batch,
              Math.floor(getNoise(index + 0.5) * PROP_VARIANT_COUNT),
            ),
        ),
      ),
    { detail: 0.8 },
  );
  const backdrop = buildMesh(
    batch => theme.addBackdrop(batch, BACKDROP_RADIUS),
    { isLit: false, detail: 0.8 },
  );
  backdrop.position.set((layout.width - 1) / 2, 0, (layout.height - 1) / 2);
  return new Group().add(props, backdrop);
}

export function createCorners({ width, height }, theme) {
  return buildMesh(batch =>
    [-1, width].forEach(x =>
      [-1, height].forEach(z =>
        batch.addGroup({ position: [x, 0, z] }, () => theme.addCorner(batch)),
      ),
    ),
  );
}
