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
  openLevels: (levelText, xpText) => `${levelText}, ${xpText}. See your levels`,
  openProfile: 'Your profile and settings',
  pendingXp: xp => `+${xp} XP on its way`,
  firstDesign: { caption: 'Start here', title: 'Make your first design' },
  newDesign: { caption: 'Got an idea?', title: 'Make a new design' },
  todaysChallenge: "Today's challenge",
  continueChallenge: "Finish today's challenge",
  continueDesign: 'Keep building',
};
