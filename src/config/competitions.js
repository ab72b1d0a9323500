export const ENTRY_XP = 40;
export const PLACEMENTS = [1, 2, 3];
/** The number of days after the month's first on which the last day for entries can fall. */
export const MAX_LAST_DAY_OFFSET = 60;

/** The key in `colors.tints` behind each theme's picture, by art id, from January to December. */
export const ART_TINTS = {
  robots: 'yellow',
  homes: 'blue',
  dinosaurs: 'orange',
  garden: 'green',
  vehicles: 'blue',
  sea: 'green',
  pirates: 'yellow',
  food: 'violet',
  animals: 'green',
  space: 'violet',
  magic: 'orange',
  winter: 'violet',
};
export const ART_IDS = Object.keys(ART_TINTS);
