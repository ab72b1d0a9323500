/** A cell is one unit wide, and the floor is y = 0. */
export const WALL_HEIGHT = 0.6;
export const GROUND_Y = -0.12;

const CLOUD_COUNT = 9;
const PANEL_TEMPLATE = {
  positions: [-0.5, -0.5, 0, 0.5, -0.5, 0, 0.5, 0.5, 0, -0.5, 0.5, 0],
  normals: [0, 0, 1, 0, 0, 1, 0, 0, 1, 0, 0, 1],
  indices: [0, 1, 2, 0, 2, 3],
};

/** Returns a repeatable pseudo-random number in [0, 1) for `seed`. */
export function getNoise(seed) {
  const value = Math.sin(seed * 12.9898 + 4.1) * 43758.5453;
  return value - Math.floor(value);
}

/** Adds a one-sided rectangle of `size` [width, height] that faces +Z. */
export function addPanel(batch, color, { size, ...transform }) {
  batch.addTemplate(PANEL_TEMPLATE, color, transform, [...size, 1]);
}

/** Calls `addShapes(sideIndex)` for each of the four sides, turned to face +Z. */
export function addPerSide(batch, addShapes) {
  for (let side = 0; side < 4; side += 1) {
    batch.addGroup({ rotation: [0, (side * Math.PI) / 2, 0] }, () =>
      addShapes(side),
    );
  }
}

export function addGround(batch, color) {
  addPanel(batch, color, {
    size: [140, 140],
    position: [0, GROUND_Y, 0],
    rotation: [-Math.PI / 2, 0, 0],
  });
}

export function addClouds(batch, radius) {
  for (let index = 0; index < CLOUD_COUNT; index += 1) {
    const pitch = 0.36 + getNoise(index) * 0.3;
    const yaw = (index / CLOUD_COUNT) * 2 * Math.PI + 0.2;
    batch.addGroup({ rotation: [pitch, yaw, 0] }, () =>
      batch.addGroup({ position: [0, 0, -radius], scale: radius * 0.06 }, () =>
        [-1, 0, 1.1].forEach(x =>
          batch.addSphere(['#E6F1FF', '#FFFFFF'], {
            radius: x === 0 ? 1 : 0.68,
            scale: [1.15, 0.8, 0.6],
            position: [x, x === 0 ? 0.2 : 0, 0],
          }),
        ),
      ),
    );
  }
}
