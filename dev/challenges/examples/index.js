import * as bathBoat from './bathBoat';
import * as birdFeeder from './birdFeeder';
import * as bookTrolley from './bookTrolley';
import * as bugHotel from './bugHotel';
import * as castleGate from './castleGate';
import * as doorWedge from './doorWedge';
import * as easyGripMug from './easyGripMug';
import * as eggCup from './eggCup';
import * as gamePiece from './gamePiece';
import * as harbourBuoy from './harbourBuoy';
import * as helperRobot from './helperRobot';
import * as keyTag from './keyTag';
import * as kindnessTrophy from './kindnessTrophy';
import * as kittenBowl from './kittenBowl';
import * as libraryBookend from './libraryBookend';
import * as lighthouse from './lighthouse';
import * as moonFlag from './moonFlag';
import * as moonRover from './moonRover';
import * as mugCoaster from './mugCoaster';
import * as napkinRing from './napkinRing';
import * as pencilPot from './pencilPot';
import * as phoneStand from './phoneStand';
import * as pictureFrame from './pictureFrame';
import * as plantMarker from './plantMarker';
import * as spaceRocket from './spaceRocket';
import * as tableFootballGoal from './tableFootballGoal';
import * as teddyChair from './teddyChair';
import * as toadShelter from './toadShelter';
import * as toolCaddy from './toolCaddy';
import * as towerCrane from './towerCrane';
import * as toyCarBridge from './toyCarBridge';
import * as wateringCan from './wateringCan';

/** The reference solution and the illustration of each template in the server's library. */
export const EXAMPLES_BY_SLUG = {
  'bath-boat': bathBoat,
  'bird-feeder': birdFeeder,
  'book-trolley': bookTrolley,
  'bug-hotel': bugHotel,
  'castle-gate': castleGate,
  'door-wedge': doorWedge,
  'easy-grip-mug': easyGripMug,
  'egg-cup': eggCup,
  'game-piece': gamePiece,
  'harbour-buoy': harbourBuoy,
  'helper-robot': helperRobot,
  'key-tag': keyTag,
  'kindness-trophy': kindnessTrophy,
  'kitten-bowl': kittenBowl,
  'library-bookend': libraryBookend,
  lighthouse,
  'moon-flag': moonFlag,
  'moon-rover': moonRover,
  'mug-coaster': mugCoaster,
  'napkin-ring': napkinRing,
  'pencil-pot': pencilPot,
  'phone-stand': phoneStand,
  'picture-frame': pictureFrame,
  'plant-marker': plantMarker,
  'space-rocket': spaceRocket,
  'table-football-goal': tableFootballGoal,
  'teddy-chair': teddyChair,
  'toad-shelter': toadShelter,
  'tool-caddy': toolCaddy,
  'tower-crane': towerCrane,
  'toy-car-bridge': toyCarBridge,
  'watering-can': wateringCan,
};
