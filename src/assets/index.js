/** Transparent PNGs written by `npm run art:render`. */
export const images = {
  welcomeIsland: require('./illustrations/welcome-island.png'),
  emptyWorkshop: require('./illustrations/empty-workshop.png'),
  errorState: require('./illustrations/error-state.png'),
  offlineState: require('./illustrations/offline-state.png'),
  moduleBlocker: require('./illustrations/module-blocker.png'),
  heroes: [
    require('./heroes/hero-0.png'),
    require('./heroes/hero-1.png'),
    require('./heroes/hero-2.png'),
    require('./heroes/hero-3.png'),
    require('./heroes/hero-4.png'),
    require('./heroes/hero-5.png'),
  ],
  heroPortraits: [
    require('./heroes/hero-0-portrait.png'),
    require('./heroes/hero-1-portrait.png'),
    require('./heroes/hero-2-portrait.png'),
    require('./heroes/hero-3-portrait.png'),
    require('./heroes/hero-4-portrait.png'),
    require('./heroes/hero-5-portrait.png'),
  ],
};
