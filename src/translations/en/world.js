export const world = {
  zones: {
    challenges: 'Challenges',
    competitions: 'Competitions',
    workshop: 'Workshop',
    gallery: 'Gallery',
    hero: 'Hero',
    games: 'Game Zone',
  },
  visitZone: zoneName => `Visit ${zoneName}`,
  openProfile: (levelText, xpText) =>
    `${levelText}, ${xpText}. Open your profile`,
  pendingXp: xp => `+${xp} XP on its way`,
  firstDesign: { caption: 'Start here', title: 'Make your first design' },
  newDesign: { caption: 'Got an idea?', title: 'Make a new design' },
  continueDesign: 'Keep building',
};
