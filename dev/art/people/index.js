import { assembleHero } from '../../../src/components/viewport/hero/buildHero';
import { BODIES } from '../../../src/modeling/character/parts/bodies';
import {
  defineHairstyle,
  HAIRSTYLES,
} from '../../../src/modeling/character/parts/hair';
import { HEADS } from '../../../src/modeling/character/parts/heads';
import { OUTFITS } from '../../../src/modeling/character/parts/outfits';
import { STANDING_POSE } from '../../../src/components/viewport/hero/poseHero';
import { sceneColors } from '../../../src/modeling/shapes/sceneColors';
import { STILL_DETAIL } from '../frameObject';
import { CLOTHES } from './clothes';
import * as headwear from './headwear';
import { HELD_PROPS } from './heldProps';

const { blue, green, navy, orange, red, sky, teal, violet, white } =
  sceneColors;
const { freckles, lashes, plain } = HEADS;
const SKIN = {
  fair: '#FFD2B0',
  light: '#F9D0A4',
  tan: '#E3AC7E',
  olive: '#D39A68',
  brown: '#B9774A',
  deep: '#935B38',
};
const HAIR = {
  black: '#2B2038',
  brown: '#6B3D22',
  ginger: '#E8692A',
  grey: '#C4C8DE',
  blond: '#F2B63D',
};

/** Puts the left hand at HAND_POSITION. */
export const HOLDING_POSE = {
  ...STANDING_POSE,
  leftArmLift: 1.65,
  armReach: 0.4,
  headRoll: 0.06,
};
const HAND_POSITION = [1.03, 1.27, 0.45];

const wearSpectacles = color => batch => headwear.addSpectacles(batch, color);

/** By portrait id. Each of `headParts` is called with the batch and the person's colours. */
export const PEOPLE = {
  librarian: {
    head: lashes,
    hair: HAIRSTYLES.headscarf,
    headParts: [wearSpectacles(navy)],
    outfit: CLOTHES.cardigan,
    addProp: HELD_PROPS.books,
    colors: { skin: SKIN.olive, hair: '#1FB39E', outfit: violet },
  },
  grandad: {
    head: plain,
    hair: defineHairstyle(headwear.addSideHair),
    headParts: [headwear.addMoustache, wearSpectacles(navy)],
    outfit: CLOTHES.cardigan,
    addProp: HELD_PROPS.mug,
    colors: { skin: SKIN.brown, hair: '#EEF0F8', outfit: green },
  },
  grandma: {
    head: lashes,
    hair: defineHairstyle(headwear.addBun),
    headParts: [wearSpectacles('#C2277F'), headwear.addEarrings],
    outfit: CLOTHES.pearls,
    addProp: HELD_PROPS.knitting,
    colors: { skin: SKIN.fair, hair: HAIR.grey, outfit: violet },
  },
  teacher: {
    head: plain,
    hair: defineHairstyle(headwear.addTurban),
    headParts: [headwear.addBeard],
    outfit: CLOTHES.shirtAndTie,
    addProp: HELD_PROPS.chalkboard,
    colors: { skin: SKIN.olive, hair: HAIR.black, outfit: sky },
  },
  gardener: {
    head: freckles,
    hair: defineHairstyle(headwear.addPlaits),
    headParts: [headwear.addStrawHat],
    outfit: OUTFITS.dungarees,
    addProp: HELD_PROPS.pottedFlower,
    colors: { skin: SKIN.fair, hair: HAIR.ginger, outfit: green },
  },
  chef: {
    head: plain,
    hair: defineHairstyle(headwear.addSideHair),
    headParts: [headwear.addChefHat, headwear.addMoustache],
    outfit: CLOTHES.chefJacket,
    addProp: HELD_PROPS.woodenSpoon,
    colors: { skin: SKIN.tan, hair: HAIR.black, outfit: white },
  },
  vet: {
    head: lashes,
    hair: HAIRSTYLES.bob,
    headParts: [],
    outfit: CLOTHES.scrubs,
    addProp: HELD_PROPS.puppy,
    colors: { skin: SKIN.light, hair: HAIR.black, outfit: teal },
  },
  builder: {
    head: lashes,
    hair: defineHairstyle(headwear.addPlaits),
    headParts: [headwear.addBuilderHat],
    outfit: CLOTHES.safetyVest,
    addProp: HELD_PROPS.hammer,
    colors: { skin: SKIN.brown, hair: HAIR.black, outfit: orange },
  },
  sailor: {
    head: plain,
    hair: defineHairstyle(headwear.addSideHair),
    headParts: [headwear.addCaptainHat, headwear.addBeard],
    outfit: CLOTHES.blazer,
    addProp: HELD_PROPS.lifebuoy,
    colors: { skin: SKIN.fair, hair: '#C9642B', outfit: '#2F3F8F' },
  },
  astronaut: {
    head: lashes,
    hair: defineHairstyle(headwear.addPartedHair),
    headParts: [headwear.addSpaceHelmet],
    outfit: OUTFITS.spacesuit,
    addProp: HELD_PROPS.rocket,
    colors: { skin: SKIN.deep, hair: HAIR.black, outfit: blue },
  },
  toddler: {
    head: plain,
    hair: HAIRSTYLES.swept,
    headParts: [],
    outfit: CLOTHES.bib,
    addProp: HELD_PROPS.teddy,
    colors: { skin: SKIN.fair, hair: HAIR.blond, outfit: sky },
  },
  pupil: {
    head: plain,
    hair: HAIRSTYLES.curls,
    headParts: [headwear.addHearingAid],
    outfit: CLOTHES.shirtAndTie,
    addProp: HELD_PROPS.pencil,
    colors: { skin: SKIN.tan, hair: HAIR.brown, outfit: red },
  },
};

/** Returns a figure like `buildHero`'s. Its prop sits in the hand under HOLDING_POSE. */
export function buildPerson(portraitId) {
  const { headParts, addProp, colors, ...parts } = PEOPLE[portraitId];
  const accessories = [
    ...headParts.map(addPart => ({
      joint: 'head',
      addShapes: batch => addPart(batch, colors),
    })),
    {
      joint: 'torso',
      addShapes: batch =>
        batch.addGroup({ position: HAND_POSITION }, () => addProp(batch)),
    },
  ];
  return assembleHero(
    { ...parts, body: BODIES.standard, accessories },
    colors,
    { detail: STILL_DETAIL },
  );
}
