import { BRANDING_ARTWORKS } from './artworks/branding';
import { HERO_ARTWORKS } from './artworks/heroes';
import { ILLUSTRATION_ARTWORKS } from './artworks/illustrations';
import { VOXEL_DESIGN_ARTWORKS } from './artworks/voxelDesigns';

/**
 * @typedef {object} Artwork
 * @property {string} name file name without extension
 * @property {string} directory output directory, relative to the repository
 * @property {number} width in pixels
 * @property {number} height in pixels
 * @property {boolean} [isOpaque] drops the alpha channel
 * @property {boolean} [isTrueColor] skips palette quantisation
 * @property {(artwork: Artwork) => { root: object, camera: object, background?: object, sceneText?: string }} build
 */

/** @type {Artwork[]} */
export const ARTWORKS = [
  ...HERO_ARTWORKS,
  ...ILLUSTRATION_ARTWORKS,
  ...BRANDING_ARTWORKS,
  ...VOXEL_DESIGN_ARTWORKS,
];
