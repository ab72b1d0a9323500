import { drawBabyGiraffe } from './babyGiraffe';
import { drawBirthdayCake } from './birthdayCake';
import { drawChessQueen } from './chessQueen';
import { drawDeepSeaSubmarine } from './deepSeaSubmarine';
import { drawEverlastingFlower } from './everlastingFlower';
import { drawFairyTalePalace } from './fairyTalePalace';
import { drawGardenToadstool } from './gardenToadstool';
import { drawIceCreamModel } from './iceCreamModel';
import { drawMoonLander } from './moonLander';
import { drawNameKeyring } from './nameKeyring';
import { drawOwlPaperweight } from './owlPaperweight';
import { drawPetTag } from './petTag';
import { drawQuietSign } from './quietSign';
import { drawRacingCar } from './racingCar';
import { drawRingToss } from './ringToss';
import { drawRingedPlanet } from './ringedPlanet';
import { drawSafetyCone } from './safetyCone';
import { drawSnowFriend } from './snowFriend';
import { drawSpinningTop } from './spinningTop';
import { drawSportsMedal } from './sportsMedal';
import { drawWaterTower } from './waterTower';

/** The drawing function of each Shaper template's solution, which is also its illustration. */
export const SHAPER_EXAMPLES_BY_SLUG = {
  'baby-giraffe': drawBabyGiraffe,
  'birthday-cake': drawBirthdayCake,
  'chess-queen': drawChessQueen,
  'deep-sea-submarine': drawDeepSeaSubmarine,
  'everlasting-flower': drawEverlastingFlower,
  'fairy-tale-palace': drawFairyTalePalace,
  'garden-toadstool': drawGardenToadstool,
  'ice-cream-model': drawIceCreamModel,
  'moon-lander': drawMoonLander,
  'name-keyring': drawNameKeyring,
  'owl-paperweight': drawOwlPaperweight,
  'pet-tag': drawPetTag,
  'quiet-sign': drawQuietSign,
  'racing-car': drawRacingCar,
  'ring-toss': drawRingToss,
  'ringed-planet': drawRingedPlanet,
  'safety-cone': drawSafetyCone,
  'snow-friend': drawSnowFriend,
  'spinning-top': drawSpinningTop,
  'sports-medal': drawSportsMedal,
  'water-tower': drawWaterTower,
};
