import { GRID_SIZE } from '../../../src/modeling/voxel/gridLayout';
import { IllustrationSketch } from '../../challenges/IllustrationSketch';
import { drawAeroplane } from './aeroplane';
import { drawBurger } from './burger';
import { drawCrab } from './crab';
import { drawCupcake } from './cupcake';
import { drawDinosaur } from './dinosaur';
import { drawFox } from './fox';
import { drawOctopus } from './octopus';
import { drawPanda } from './panda';
import { drawPenguin } from './penguin';
import { drawSnail } from './snail';
import { drawSnowman } from './snowman';
import { drawSteamTrain } from './steamTrain';
import { drawTreasureChest } from './treasureChest';
import { drawUnicorn } from './unicorn';
import { drawWhale } from './whale';
import { drawWindmill } from './windmill';

export const STARTER_DIRECTORY = 'server/shapeshore/starters/library';
/** Millimetres per voxel. */
export const STARTER_EXPORT_SCALE = 3;

/** The drawing function of each starter design, by slug. */
export const STARTER_DESIGNS = {
  'roaring-dinosaur': drawDinosaur,
  'rainbow-unicorn': drawUnicorn,
  'steam-train': drawSteamTrain,
  'cosy-penguin': drawPenguin,
  'treasure-chest': drawTreasureChest,
  'woodland-fox': drawFox,
  'cherry-cupcake': drawCupcake,
  'splashy-whale': drawWhale,
  'stunt-plane': drawAeroplane,
  'hungry-panda': drawPanda,
  'sailor-octopus': drawOctopus,
  'tulip-windmill': drawWindmill,
  'swirly-snail': drawSnail,
  'giant-burger': drawBurger,
  'beach-crab': drawCrab,
  'jolly-snowman': drawSnowman,
};

/** Returns the grid that `drawDesign(sketch)` draws, centred on the floor. */
export function drawCenteredGrid(drawDesign) {
  const draft = new IllustrationSketch();
  drawDesign(draft);
  const { min, max } = draft.grid.getBounds();
  const [offsetX, , offsetZ] = min.map((value, axis) =>
    Math.round((GRID_SIZE - value - max[axis]) / 2),
  );
  const sketch = new IllustrationSketch();
  sketch.addProp(drawDesign, [offsetX, 0, offsetZ]);
  return sketch.grid;
}
