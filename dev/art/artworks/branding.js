import { CanvasTexture, SRGBColorSpace } from 'three';
import { buildMesh } from '../../../src/components/viewport/shapes/ShapeBatch';
import { sceneColors } from '../../../src/modeling/shapes/sceneColors';
import { addPalmCrown } from '../../../src/screens/WorldScreen/scene/scenery/plants';
import { frameObject } from '../frameObject';

const { darkWood, white, wood } = sceneColors;
const INK = '#3A1626';
const SETTINGS = {
  directory: 'src/assets/branding',
  width: 1024,
  height: 1024,
  isTrueColor: true,
};

function addFace(batch) {
  [-1, 1].forEach(side => {
    batch.addSphere(INK, {
      radius: 0.23,
      scale: [0.78, 1, 0.25],
      position: [side * 0.42, 0.2, 0],
    });
    batch.addSphere(white, {
      radius: 0.07,
      scale: [1, 1, 0.4],
      position: [side * 0.42 + 0.06, 0.29, 0.05],
    });
    batch.addSphere('#FF5468', {
      radius: 0.17,
      scale: [1, 0.66, 0.15],
      position: [side * 0.58, -0.17, 0],
    });
  });
  batch.addSphere(INK, {
    radius: 0.3,
    isHemisphere: true,
    scale: [1, 1.05, 0.1],
    position: [0, -0.14, 0],
    rotation: [0, 0, Math.PI],
  });
  batch.addSphere('#FF7189', {
    radius: 0.15,
    scale: [1.1, 0.6, 0.2],
    position: [0, -0.35, 0.015],
  });
}

/** The mark: a smiling cube on a sandbank, with a palm growing from its top. */
function addMark(batch) {
  batch.addDisc(['#7FE3F0', '#B4F5EA'], {
    radius: 1.95,
    height: 0.06,
    position: [0, -0.16, 0],
  });
  batch.addDisc(white, { radius: 1.76, height: 0.08, position: [0, -0.12, 0] });
  batch.addLathe(['#F5C878', '#FFE9B0'], {
    profile: [
      [1.68, -0.06],
      [1.6, 0.05],
      [1.4, 0.12],
      [0, 0.14],
    ],
  });
  batch.addGroup({ position: [0, 1.08, 0], rotation: [0, -0.36, 0] }, () => {
    batch.addBox(['#FF6A1F', '#FFA033'], { size: [2, 1.95, 2], radius: 0.26 });
    batch.addGroup({ position: [0, -0.04, 1], scale: 1.1 }, () =>
      addFace(batch),
    );
  });
  [0, 1].forEach(segment =>
    batch.addRod([darkWood, wood], {
      from: [segment * 0.04, 2 + segment * 0.33, 0],
      to: [0.04 + segment * 0.1, 2.37 + segment * 0.33, 0],
      radius: 0.17,
      taper: 1.25,
    }),
  );
  batch.addGroup(
    {
      position: [0.12, 2.74, 0],
      rotation: [-0.2, 0, -0.14],
      scale: [1.15, 1.25, 1.15],
    },
    () => addPalmCrown(batch),
  );
}

function createBackground() {
  const canvas = new OffscreenCanvas(512, 512);
  const context = canvas.getContext('2d');
  context.fillStyle = context.createRadialGradient(256, 200, 40, 256, 230, 400);
  context.fillStyle.addColorStop(0, '#6FD6FF');
  context.fillStyle.addColorStop(1, '#0C7FD6');
  context.fillRect(0, 0, canvas.width, canvas.height);
  return Object.assign(new CanvasTexture(canvas), {
    colorSpace: SRGBColorSpace,
  });
}

function buildMark(size, fill) {
  return frameObject(buildMesh(addMark, { detail: 6 }), size, {
    direction: [0, 0.27, 1],
    fill,
  });
}

export const BRANDING_ARTWORKS = [
  {
    ...SETTINGS,
    name: 'icon',
    isOpaque: true,
    build: size => ({
      ...buildMark(size, 0.9),
      background: createBackground(),
    }),
  },
  // Android masks the foreground to a circle of 61% of its width.
  { ...SETTINGS, name: 'adaptive-icon', build: size => buildMark(size, 0.52) },
  { ...SETTINGS, name: 'splash-icon', build: size => buildMark(size, 0.8) },
];
