/** Competitions, as a maker sees them. */
export const COMPETITION_ROUTES = [];
