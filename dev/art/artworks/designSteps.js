import {
  STANDING_POSE,
  WAVING_POSE,
} from '../../../src/components/viewport/hero/poseHero';
import { sceneColors } from '../../../src/modeling/shapes/sceneColors';
import { defineSceneArtwork } from '../defineSceneArtwork';
import { buildPerson, HOLDING_POSE } from '../people';
import { HELD_PROPS } from '../people/heldProps';
import { addEasel, addToyCar } from '../props/designStepProps';
import { addLightBulb } from '../props/objects';
import {
  addHeart,
  addPlate,
  addStroke,
  addThoughtBubble,
  addTick,
} from '../props/reliefs';
import {
  addBlock,
  addBlocks,
  addFigure,
  addHero,
  addSparkles,
  SHADOW,
} from '../props/stage';
import { addRocketBody } from '../../../src/screens/WorldScreen/scene/decorations/rocket';

const { blue, green, orange, pink, sky, teal, violet, white, yellow } =
  sceneColors;
const SPEECH_BUBBLE_OUTLINE = [
  [-0.7, 0.5],
  [0.7, 0.5],
  [0.7, -0.5],
  [0.35, -0.5],
  [0.45, -0.9],
  [0, -0.5],
  [-0.7, -0.5],
];

function addFloor(batch, color) {
  batch.addDisc(color, {
    radius: 2.45,
    height: 0.26,
    scale: [1, 1, 0.62],
    position: [0, -0.3, 0],
  });
  batch.addDisc(white, {
    radius: 2.2,
    height: 0.1,
    scale: [1, 1, 0.57],
    position: [0, -0.1, 0],
  });
}

function addHeroHolding(assembler, heroIndex, addProp, { position, yaw }) {
  const { batch } = assembler;
  addHero(assembler, heroIndex, {
    position,
    yaw,
    pose: { ...HOLDING_POSE, armReach: 0.2, leftArmLift: 1.6 },
  });
  batch.addGroup({ position, rotation: [0, yaw, 0] }, () =>
    batch.addGroup(
      { position: [1.02, 1.2, 0.25], rotation: [0, -yaw, -0.15], scale: 1.15 },
      () => addProp(batch),
    ),
  );
}

function addEmpathise(assembler) {
  const { batch } = assembler;
  addFloor(batch, pink);
  addHero(assembler, 0, {
    position: [-1.15, 0, 0.2],
    yaw: 0.55,
    pose: {
      ...STANDING_POSE,
      headRoll: -0.12,
      rightArmLift: 2.3,
      armReach: 0.3,
    },
  });
  batch.addGroup({ position: [1.1, 0, -0.1], scale: 1.08 }, () =>
    addFigure(assembler, buildPerson('grandad'), {
      position: [0, 0, 0],
      yaw: -0.5,
      pose: HOLDING_POSE,
    }),
  );
  batch.addGroup({ position: [0.1, 4, 0], rotation: [-0.2, 0, 0] }, () => {
    addPlate(batch, violet, {
      outline: SPEECH_BUBBLE_OUTLINE,
      cornerRadius: 0.3,
      bevel: 0.12,
      position: [0, 0, -0.05],
    });
    addPlate(batch, white, {
      outline: SPEECH_BUBBLE_OUTLINE,
      cornerRadius: 0.3,
      bevel: 0.03,
    });
    addHeart(batch, { scale: 0.36, position: [0, 0, 0.1] });
  });
}

function addDefine(assembler) {
  const { batch } = assembler;
  addFloor(batch, violet);
  batch.addGroup({ position: [1.15, 0, -0.2], rotation: [0, -0.25, 0] }, () =>
    addEasel(batch),
  );
  assembler.addDecal({ position: [1.15, 0, -0.25], radius: 0.9, ...SHADOW });
  addHeroHolding(assembler, 1, HELD_PROPS.pencil, {
    position: [-1.15, 0, 0.4],
    yaw: 0.3,
  });
}

function addIdeate(assembler) {
  const { batch } = assembler;
  addFloor(batch, yellow);
  addHero(assembler, 2, {
    position: [-0.7, 0, 0.2],
    yaw: 0.2,
    pose: WAVING_POSE,
  });
  batch.addGroup(
    { position: [-1.85, 3.3, 0], rotation: [-0.2, 0, 0.35], scale: 0.75 },
    () => {
      addLightBulb(batch);
      [-1.2, -0.6, 0, 0.6, 1.2].forEach(roll =>
        addStroke(
          batch,
          orange,
          [
            [0, 0.8],
            [0, 1],
          ],
          0.06,
          { position: [0, 0.3, 0], rotation: [0, 0, roll] },
        ),
      );
    },
  );
  batch.addGroup({ position: [1.35, 3.3, 0], rotation: [-0.25, 0, 0] }, () => {
    addThoughtBubble(batch, { scale: 1.1, color: '#BFE6FF' });
    batch.addGroup(
      { position: [-0.32, -0.35, 0.45], rotation: [0, 0, -0.6], scale: 0.48 },
      () => addRocketBody(batch),
    );
  });
  addBlock(batch, teal, [1.3, 0.35, 0.1], [0, 0.6, 0]);
  addBlock(batch, pink, [1.3, 1.05, 0.1], [0, 0.2, 0]);
  assembler.addDecal({ position: [1.3, 0, 0.1], radius: 0.7, ...SHADOW });
}

function addPrototype(assembler) {
  const { batch } = assembler;
  addFloor(batch, orange);
  addHeroHolding(assembler, 5, HELD_PROPS.hammer, {
    position: [-1.2, 0, 0.4],
    yaw: 0.3,
  });
  assembler.addDecal({ position: [1.15, 0, 0], radius: 1.1, ...SHADOW });
  batch.addGroup({ position: [0.9, 0, -0.2], rotation: [0, -0.4, 0] }, () => {
    addBlocks(batch, [
      [blue, 0, 0, 0],
      [teal, 1, 0, 0],
      [violet, 1, 0, 1],
      [sky, 0, 1, 0],
      [pink, 1, 1, 0],
      [orange, 1, 2, 0],
    ]);
    addBlock(batch, yellow, [0.45, 2.85, 0], [0.25, 0.2, 0.3]);
  });
  addSparkles(batch, [
    [2.1, 3.2, 0, 0.26],
    [0.55, 3.4, 0, 0.18],
  ]);
}

function addTest(assembler) {
  const { batch } = assembler;
  addFloor(batch, teal);
  addHero(assembler, 3, {
    position: [-1.25, 0, 0],
    yaw: 0.3,
    pose: { ...WAVING_POSE, rightArmLift: 2.1 },
  });
  assembler.addDecal({
    position: [1, 0, 0.3],
    radius: 1.2,
    depthRadius: 0.7,
    ...SHADOW,
  });
  batch.addGroup(
    { position: [0.95, 0, 0.3], rotation: [0, -0.25, 0], scale: 0.8 },
    () => {
      addBlocks(batch, [
        [orange, -1.5, 0, 0],
        [orange, 1.5, 0, 0],
        ...[-1.5, -0.5, 0.5, 1.5].map(column => [yellow, column, 1, 0]),
      ]);
      batch.addGroup({ position: [0.1, 1.4, 0], scale: 1.2 }, () =>
        addToyCar(batch),
      );
    },
  );
  batch.addGroup({ position: [1.2, 3.15, 0], rotation: [-0.25, 0, 0] }, () => {
    batch.addSphere(green, { radius: 0.62, scale: [1, 1, 0.25] });
    addTick(batch, white, { scale: 0.4, position: [0, -0.02, 0.22] });
  });
  addSparkles(batch, [
    [2.1, 3.6, 0, 0.22],
    [0.35, 3.7, 0, 0.16],
  ]);
}

const STEP_SCENES = {
  empathise: addEmpathise,
  define: addDefine,
  ideate: addIdeate,
  prototype: addPrototype,
  test: addTest,
};

export const DESIGN_STEP_ARTWORKS = Object.entries(STEP_SCENES).map(
  ([stepId, addContents]) =>
    defineSceneArtwork({
      name: `step-${stepId}`,
      directory: 'src/assets/designSteps',
      size: 512,
      direction: [0, 0.3, 1],
      fillIntensity: 0.35,
      addContents,
    }),
);
