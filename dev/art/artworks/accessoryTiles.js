import { Vector3 } from 'three';
import { buildHero } from '../../../src/components/viewport/hero/buildHero';
import { characterSceneFormat } from '../../../src/modeling/character/characterSceneFormat';
import { ACCESSORIES } from '../../../src/modeling/character/parts/accessories';
import { addFillLight } from '../addFillLight';
import { defineSceneArtwork } from '../defineSceneArtwork';
import { frameObject, STILL_DETAIL } from '../frameObject';
import { defineAccessoryDisplay } from '../props/accessoryDisplays';

const DIRECTORY = 'src/assets/accessories';
const SIZE = 192;
const FILL_INTENSITY = 0.55;

const defineItem = (accessoryId, sceneOptions) =>
  defineSceneArtwork({
    name: `accessory-${accessoryId}`,
    directory: DIRECTORY,
    size: SIZE,
    fill: 0.8,
    fillIntensity: FILL_INTENSITY,
    ...sceneOptions,
  });

const defineBackItem = accessoryId =>
  defineItem(accessoryId, defineAccessoryDisplay(accessoryId));

const defineHeldItem = accessoryId =>
  defineItem(accessoryId, {
    addContents: ({ batch }) =>
      batch.addGroup({ rotation: [0, 0, -0.6] }, () =>
        ACCESSORIES[accessoryId].addShapes(batch),
      ),
    direction: [-0.15, 0.2, 1],
  });

/** A hearing aid is recognisable only on an ear, seen from the side. */
function buildHearingAid(artwork) {
  const { partIds, colors } = characterSceneFormat.createEmptyFields();
  const { root, head } = buildHero(
    {
      partIds: { ...partIds, hair: 'buzz', accessories: ['hearingAid'] },
      colors,
    },
    { detail: STILL_DETAIL },
  );
  root.rotation.y = -1.25;
  addFillLight(root, FILL_INTENSITY);
  return frameObject(root, artwork, {
    direction: [0, 0.05, 1],
    points: [new Vector3(-0.62, -0.66, 0.8), new Vector3(0.62, 0.5, 0.8)].map(
      point => point.add(head.position),
    ),
  });
}

/** The Character editor's tiles of the accessories that a front view of the wearer would hide. */
export const ACCESSORY_TILE_ARTWORKS = [
  ...['backpack', 'wings', 'jetpack'].map(defineBackItem),
  ...['wand', 'paintbrush'].map(defineHeldItem),
  {
    name: 'accessory-hearing-aid',
    directory: DIRECTORY,
    width: SIZE,
    height: SIZE,
    build: buildHearingAid,
  },
];
