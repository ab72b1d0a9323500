/** The browser half of renderHeroLayers.mjs. */
import { Mesh, MeshBasicMaterial, PlaneGeometry, Vector3 } from 'three';
import { getStanceName } from '../../../src/components/hero/heroLayers';
import { buildHero } from '../../../src/components/viewport/hero/buildHero';
import {
  applyHeroPose,
  WAVING_POSE,
} from '../../../src/components/viewport/hero/poseHero';
import { listLayerSamples } from './listLayerSamples';
import { cropPixels, findPixelRect } from './pixelRects';
import {
  measureView,
  PIXELS_PER_UNIT,
  projectPoint,
  renderPixels,
} from './renderPixels';
import { separatePlanes } from './separatePlanes';

const DETAIL = 2;
/** The right arm is lifted as for a held item, so that one body picture serves with or without one. */
const POSE = { ...WAVING_POSE, rightArmLift: 1 };
/** The reference colour of each tint, which is reproduced exactly, and the step that probes it. */
const TINTS = [
  { name: 'outfit', bytes: [96, 96, 96], stepBytes: 96 },
  { name: 'hair', bytes: [64, 64, 64], stepBytes: 112 },
  { name: 'skin', bytes: [208, 152, 104], stepBytes: -80 },
];
const DIVIDER_SIZE = 20;
/** The raised hand and every shoulder are below this height, measured from the skull's centre. */
const HEAD_DIVIDER_TOP = -0.15;

const holdoutMaterial = new MeshBasicMaterial({ colorWrite: false });
const samples = listLayerSamples();

function createColors(probedTint) {
  return Object.fromEntries(
    TINTS.map(tint => {
      const step = tint === probedTint ? tint.stepBytes : 0;
      const digits = tint.bytes.map(byte =>
        (byte + step).toString(16).padStart(2, '0'),
      );
      return [tint.name, `#${digits.join('')}`];
    }),
  );
}

function buildPosedHero(partIds, isPartVisible, colors = createColors()) {
  const hero = buildHero(
    { partIds, colors },
    { detail: DETAIL, isPartVisible },
  );
  applyHeroPose(hero, POSE);
  hero.root.updateMatrixWorld(true);
  return hero;
}

const isBodyPart = (kind, partId) =>
  kind === 'body' || kind === 'outfit' || partId === 'wheelchair';

function isInLayer(layer, kind, partId) {
  return layer.kind === 'body'
    ? isBodyPart(kind, partId)
    : kind === layer.kind && (!layer.partId || partId === layer.partId);
}

/** Whether the part is in a lower layer, and hides what `layer` has inside or behind it. */
function isHoldout(layer, kind, partId) {
  if (layer.kind !== 'accessories') {
    return layer.kind === 'hair' && kind === 'head';
  }
  if (!layer.isOnHead) {
    return isBodyPart(kind, partId);
  }
  const isFittedToHair = layer.name !== layer.partId;
  return kind === 'head' || (kind === 'hair' && isFittedToHair);
}

function makeHoldout(root) {
  root.traverse(object => {
    object.material &&= holdoutMaterial;
    object.renderOrder = object.isMesh ? -1 : 0;
  });
  return root;
}

/** A holdout through the body. What lies behind it is drawn under the body's layer. */
function createDivider(layer, headCenter) {
  const divider = new Mesh(new PlaneGeometry(DIVIDER_SIZE, DIVIDER_SIZE));
  divider.position.copy(headCenter);
  divider.position.y += layer.isOnHead
    ? HEAD_DIVIDER_TOP - DIVIDER_SIZE / 2
    : 0;
  return makeHoldout(divider);
}

function listVertexColors(root) {
  const arrays = [];
  root.traverse(({ geometry }) =>
    arrays.push(geometry?.attributes.color?.array ?? []),
  );
  return arrays;
}

function hasSameColors(first, second) {
  const others = listVertexColors(second);
  return listVertexColors(first).every((values, meshIndex) =>
    values.every((value, index) => value === others[meshIndex][index]),
  );
}

function encodeBase64(bytes) {
  const chunks = [];
  for (let start = 0; start < bytes.length; start += 8192) {
    chunks.push(String.fromCharCode(...bytes.subarray(start, start + 8192)));
  }
  return btoa(chunks.join(''));
}

function createPicture({ base, tints }, view, rect) {
  const crop = pixels => cropPixels(pixels, view.width, rect);
  const croppedBase = crop(base);
  const usedTints = tints
    .map(({ name, bytes, stepBytes, pixels }) => ({
      name,
      color: bytes.map(byte => byte / 255),
      step: stepBytes / 255,
      pixels: crop(pixels),
    }))
    .filter(({ pixels }) =>
      pixels.some((value, index) => Math.abs(value - croppedBase[index]) > 0.1),
    );
  const { masks, shade } = separatePlanes(croppedBase, usedTints);
  const [x, y, width, height] = rect;
  return {
    rect: [view.left + x, view.top - y, width, height],
    planes: [
      ...usedTints.map(({ name }, index) => [name, encodeBase64(masks[index])]),
      ['shade', encodeBase64(shade)],
    ],
  };
}

export const listLayerNames = () => samples.map(sample => sample.name);

export function getLayout() {
  const headCenters = samples
    .filter(sample => sample.kind === 'body')
    .map(({ partIds }) => [
      getStanceName(partIds),
      projectPoint(
        buildPosedHero(partIds, () => false).head.getWorldPosition(
          new Vector3(),
        ),
      ).map(value => Number(value.toFixed(4))),
    ]);
  return {
    pixelsPerUnit: PIXELS_PER_UNIT,
    headCenters: Object.fromEntries(headCenters),
  };
}

/** Returns the layer's `front` and `back` pictures; one that would be empty is null. */
export function renderLayer(name) {
  const layer = samples.find(sample => sample.name === name);
  const buildLayer = tint =>
    buildPosedHero(
      layer.partIds,
      (kind, partId) => isInLayer(layer, kind, partId),
      createColors(tint),
    );
  const { root, head } = buildLayer();
  const headCenter = head.getWorldPosition(new Vector3());
  const view = measureView(
    root,
    layer.isOnHead ? projectPoint(headCenter) : [0, 0],
  );
  if (!view) {
    return { front: null, back: null };
  }
  const probes = TINTS.map(tint => ({
    tint,
    root: buildLayer(tint).root,
  })).filter(probe => !hasSameColors(probe.root, root));
  const renderSide = holdouts => ({
    base: renderPixels([root, ...holdouts], view),
    tints: probes.map(probe => ({
      ...probe.tint,
      pixels: renderPixels([probe.root, ...holdouts], view),
    })),
  });

  const holdout = makeHoldout(
    buildPosedHero(layer.partIds, (kind, partId) =>
      isHoldout(layer, kind, partId),
    ).root,
  );
  const isDivided = layer.kind === 'hair' || layer.kind === 'accessories';
  const front = renderSide(
    isDivided ? [holdout, createDivider(layer, headCenter)] : [],
  );
  // A body accessory is worn with every outfit, so its back picture has no body cut out of it.
  const back = isDivided ? renderSide(layer.isOnHead ? [holdout] : []) : front;
  const frontRect = findPixelRect(view, offset => front.base[offset + 3] > 0, {
    padding: 2,
    minCount: 1,
  });
  const backRect = findPixelRect(
    view,
    offset => back.base[offset + 3] - front.base[offset + 3] > 0.1,
    { padding: 4, minCount: 8 },
  );
  [root, holdout, ...probes.map(probe => probe.root)].forEach(object =>
    object.traverse(({ geometry }) => geometry?.dispose()),
  );
  return {
    front: frontRect && createPicture(front, view, frontRect),
    back: backRect && createPicture(back, view, backRect),
  };
}
