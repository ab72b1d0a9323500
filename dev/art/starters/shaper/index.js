import { drawBusyBee } from './busyBee';
import { drawFlyingSaucer } from './flyingSaucer';
import { drawHotAirBalloon } from './hotAirBalloon';
import { drawLuckyLadybird } from './luckyLadybird';
import { drawSpottyTeapot } from './spottyTeapot';
import { drawSprinkleDoughnut } from './sprinkleDoughnut';

/** The drawing function of each Shaper starter design, by slug. */
export const SHAPER_STARTER_DESIGNS = {
  'flying-saucer': drawFlyingSaucer,
  'sprinkle-doughnut': drawSprinkleDoughnut,
  'hot-air-balloon': drawHotAirBalloon,
  'lucky-ladybird': drawLuckyLadybird,
  'busy-bee': drawBusyBee,
  'spotty-teapot': drawSpottyTeapot,
};
