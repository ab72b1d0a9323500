import {
  Color,
  Float32BufferAttribute,
  LatheGeometry,
  Vector2,
  Group,
  Mesh,
} from 'three';
import { MAZE_MARKER_COLORS } from '../../../config/mazeThemes';
import {
  SPARKLE_OUTLINE,
  STAR_OUTLINE,
} from '../../../modeling/shapes/outlines';
import { sceneColors } from '../../../modeling/shapes/sceneColors';
import { overlayMaterial } from '../../viewport/shapes/createSoftDiscs';
import { buildMesh } from '../../viewport/shapes/ShapeBatch';

const { exit, exitEdge } = MAZE_MARKER_COLORS;
const { pink, white, yellow } = sceneColors;
const PORTAL_RADIUS = 0.37;
const PORTAL_Y = 0.54;
const BEAM_RINGS = [
  { radius: 0.12, y: 1.3, opacity: 0 },
  { radius: 0.25, y: 2.2, opacity: 0.85 },
  { radius: 0.6, y: 11, opacity: 0 },
];

function addFrame(batch) {
  batch.addTorus([exit, '#B18CFF'], {
    radius: PORTAL_RADIUS,
    tubeRadius: 0.09,
  });
  for (let index = 0; index < 8; index += 1) {
    batch.addGroup({ rotation: [0, 0, (index * Math.PI) / 4] }, () =>
      batch.addSphere(yellow, {
        radius: 0.04,
        position: [PORTAL_RADIUS, 0, 0.08],
      }),
    );
  }
}

function addSwirl(batch) {
  batch.addSphere('#FFF3C4', { radius: PORTAL_RADIUS, scale: [1, 1, 0.03] });
  [pink, yellow, '#7FE3FF'].forEach((color, index) =>
    batch.addGroup({ rotation: [0, 0, (index * 2 * Math.PI) / 3] }, () =>
      batch.addTorus(color, {
        radius: 0.16,
        tubeRadius: 0.042,
        arc: Math.PI,
        position: [0.16, 0, 0.01],
      }),
    ),
  );
  batch.addPrism(white, { outline: SPARKLE_OUTLINE, depth: 1.2, scale: 0.13 });
}

/** A column of light that fades at both ends, and shows above the walls in first person. */
function createBeam() {
  const profile = BEAM_RINGS.map(({ radius, y }) => new Vector2(radius, y));
  const geometry = new LatheGeometry(profile, 14);
  const { r, g, b } = new Color('#FFF3A8');
  const colors = Array.from(
    { length: geometry.attributes.position.count },
    (_, vertex) => [r, g, b, BEAM_RINGS[vertex % BEAM_RINGS.length].opacity],
  ).flat();
  geometry.setAttribute('color', new Float32BufferAttribute(colors, 4));
  return new Mesh(geometry, overlayMaterial);
}

/** A portal that faces the camera, under a star. */
export function createExit(layout) {
  const base = buildMesh(
    batch => batch.addDisc([exitEdge, exit], { radius: 0.46, height: 0.06 }),
    { detail: 2 },
  );
  const swirl = buildMesh(addSwirl, { isLit: false, detail: 1.6 });
  const portal = new Group().add(buildMesh(addFrame, { detail: 1.6 }), swirl);
  const star = buildMesh(batch =>
    batch.addPrism(['#FFD23F', '#FFF6A8'], {
      outline: STAR_OUTLINE,
      depth: 0.4,
      scale: 0.24,
    }),
  );
  const beam = createBeam();
  const root = new Group().add(base, portal.add(star), beam);
  root.position.set(layout.exit.x, 0, layout.exit.y);

  function update({
    animationSeconds,
    cameraYaw,
    firstPersonWeight,
    simulation,
  }) {
    root.rotation.y = cameraYaw;
    portal.rotation.x = -0.65 * (1 - firstPersonWeight);
    // It moves behind the hero, who celebrates in its cell.
    portal.position.y = simulation.isFinished ? 2 * PORTAL_Y : PORTAL_Y;
    portal.position.z = simulation.isFinished ? -0.95 : 0;
    swirl.rotation.z = -animationSeconds * 3;
    star.position.y = 0.74 + Math.sin(animationSeconds * 3) * 0.05;
    star.rotation.y = Math.sin(animationSeconds * 2) * 0.6;
    beam.visible = firstPersonWeight > 0.5;
  }

  return { root, update };
}
