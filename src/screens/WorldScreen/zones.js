import { addGallery } from './scene/landmarks/gallery';
import { addHeroStage } from './scene/landmarks/heroStage';
import { addLighthouse } from './scene/landmarks/lighthouse';
import { addMaze } from './scene/landmarks/maze';
import { addTrophy } from './scene/landmarks/trophy';
import { addWorkshop } from './scene/landmarks/workshop';
import { LOWER_Y, MIDDLE_Y, UPPER_Y } from './scene/terrain';

/**
 * The island's zones, from back to front. A zone with a `route` gets a label and a touch
 * target; the others are scenery. `radius` and `height` bound the landmark in scene units.
 */
export const ZONES = {
  challenges: {
    route: 'Challenges',
    icon: 'lightbulb-on',
    addLandmark: addLighthouse,
    position: [-2.4, UPPER_Y, -7.1],
    yaw: 0.25,
    radius: 1.5,
    height: 5.5,
  },
  competitions: {
    route: 'Competitions',
    icon: 'trophy',
    addLandmark: addTrophy,
    position: [2.3, UPPER_Y, -7.3],
    yaw: -0.2,
    radius: 1.7,
    height: 3.4,
  },
  workshop: {
    route: 'Workshop',
    icon: 'hammer-wrench',
    addLandmark: addWorkshop,
    position: [-3, MIDDLE_Y, -1.55],
    yaw: 0.35,
    radius: 2,
    height: 4,
  },
  gallery: {
    route: 'Gallery',
    icon: 'image-multiple',
    addLandmark: addGallery,
    position: [3.1, MIDDLE_Y, -1.4],
    yaw: -0.25,
    radius: 1.9,
    height: 4.3,
  },
  hero: {
    route: 'Profile',
    icon: 'face-woman-shimmer',
    addLandmark: addHeroStage,
    position: [-2.6, LOWER_Y, 6.45],
    yaw: 0.2,
    radius: 1.5,
    height: 3.8,
  },
  games: {
    route: 'Games',
    icon: 'gamepad-variant',
    addLandmark: addMaze,
    position: [2.7, LOWER_Y, 5],
    yaw: -0.22,
    radius: 2,
    height: 1.8,
  },
};
