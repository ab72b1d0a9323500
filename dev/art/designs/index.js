import { drawBathDuck } from './bathDuck';
import { drawCloudCastle } from './cloudCastle';
import { drawDeskCactus } from './deskCactus';
import { drawHomeworkBot } from './homeworkBot';
import { drawMoonRocket } from './moonRocket';
import { drawTinyHouse } from './tinyHouse';

/** The drawing function of each seeded design, by slug. */
export const SEED_DESIGNS = {
  'moon-rocket': drawMoonRocket,
  'tiny-house': drawTinyHouse,
  'bath-duck': drawBathDuck,
  'desk-cactus': drawDeskCactus,
  'cloud-castle': drawCloudCastle,
  'homework-bot': drawHomeworkBot,
};
