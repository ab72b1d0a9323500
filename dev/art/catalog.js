import { CHALLENGE_ARTWORKS } from '../challenges/artworks';
import { ACCESSORY_TILE_ARTWORKS } from './artworks/accessoryTiles';
import { BADGE_ARTWORKS } from './artworks/badges';
import { BRANDING_ARTWORKS } from './artworks/branding';
import { CLASS_ACCOUNT_ARTWORKS } from './artworks/classAccounts';
import { COMPETITION_ARTWORKS } from './artworks/competitions';
import { DESIGN_STEP_ARTWORKS } from './artworks/designSteps';
import { GALLERY_ILLUSTRATION_ARTWORKS } from './artworks/galleryIllustrations';
import { GAME_ILLUSTRATION_ARTWORKS } from './artworks/gameIllustrations';
import { PRIVACY_ILLUSTRATION_ARTWORKS } from './artworks/privacyIllustrations';
import { ILLUSTRATION_ARTWORKS } from './artworks/illustrations';
import { PORTRAIT_ARTWORKS } from './artworks/portraits';
import { REWARD_ARTWORKS } from './artworks/rewards';
import { SHAPE_ARTWORKS } from './artworks/shapes';
import { SOLID_STARTER_ARTWORKS } from './artworks/solidStarters';
import { VOXEL_DESIGN_ARTWORKS } from './artworks/voxelDesigns';

/**
 * @typedef {object} Artwork
 * @property {string} name file name without extension
 * @property {string} directory output directory, relative to the repository
 * @property {number} width in pixels
 * @property {number} height in pixels
 * @property {boolean} [isOpaque] drops the alpha channel
 * @property {boolean} [isTrueColor] skips palette quantisation
 * @property {number} [paletteQuality] 0 to 100; a lower value gives fewer colours and a smaller file
 * @property {(artwork: Artwork) => { root: object, camera: object, background?: object, sceneText?: string }} build
 */

/** @type {Artwork[]} */
export const ARTWORKS = [
  ...ILLUSTRATION_ARTWORKS,
  ...GALLERY_ILLUSTRATION_ARTWORKS,
  ...GAME_ILLUSTRATION_ARTWORKS,
  ...PRIVACY_ILLUSTRATION_ARTWORKS,
  ...CLASS_ACCOUNT_ARTWORKS,
  ...BRANDING_ARTWORKS,
  ...REWARD_ARTWORKS,
  ...ACCESSORY_TILE_ARTWORKS,
  ...BADGE_ARTWORKS,
  ...COMPETITION_ARTWORKS,
  ...DESIGN_STEP_ARTWORKS,
  ...PORTRAIT_ARTWORKS,
  ...SHAPE_ARTWORKS,
  ...VOXEL_DESIGN_ARTWORKS,
  ...SOLID_STARTER_ARTWORKS,
  ...CHALLENGE_ARTWORKS,
];
