export const rewards = {
  titles: {
    newMaker: {
      name: 'New Maker',
      description: 'Every great designer starts with one block.',
    },
    blockBuilder: {
      name: 'Block Builder',
      description: 'You know your way around blocks now.',
    },
    cleverInventor: {
      name: 'Clever Inventor',
      description: 'You turn bright ideas into real things.',
    },
    aceEngineer: {
      name: 'Ace Engineer',
      description: 'You make things that really work.',
    },
    designWizard: {
      name: 'Design Wizard',
      description: 'Your designs are a little bit magic.',
    },
    islandLegend: {
      name: 'Island Legend',
      description: 'The greatest title in all of Shapeshore!',
    },
  },
  decorations: {
    puppy: {
      name: 'Puppy',
      description: 'A waggy little friend sits beside your hero.',
    },
    rainbow: {
      name: 'Rainbow',
      description: 'A giant rainbow shines over your island.',
    },
    rocket: {
      name: 'Rocket',
      description: 'Your very own rocket, ready for lift-off!',
    },
    dolphin: {
      name: 'Dolphin',
      description: 'A dolphin leaps in the waves by your beach.',
    },
    dragon: {
      name: 'Baby dragon',
      description: 'A friendly dragon flaps above your island.',
    },
    fountain: {
      name: 'Duck fountain',
      description: 'A duck paddles round in the middle of your island.',
    },
    submarine: {
      name: 'Submarine',
      description: 'A yellow submarine pops up by your jetty.',
    },
    ferrisWheel: {
      name: 'Big wheel',
      description: 'A fairground wheel turns beside your island.',
    },
    penguin: {
      name: 'Holiday penguin',
      description: 'A penguin has come to dance on your beach.',
    },
    flyingSaucer: {
      name: 'Flying saucer',
      description: 'A little alien has flown in to see your designs.',
    },
    dinosaur: {
      name: 'Dinosaur',
      description: 'A gentle giant moves in to munch your trees.',
    },
  },
  accessories: {
    pirateHat: {
      name: 'Pirate Hat',
      description: 'Ahoy! Put it on your hero and sail for treasure.',
    },
    wings: {
      name: 'Wings',
      description: 'Pink, purple and blue, and ready for take-off.',
    },
    wizardHat: {
      name: 'Wizard Hat',
      description: 'For heroes who turn ideas into real things.',
    },
    jetpack: {
      name: 'Jetpack',
      description: 'Three, two, one… your hero has lift-off!',
    },
    crown: {
      name: 'Crown',
      description: 'Fit for the ruler of the whole island.',
    },
  },
  tools: {
    mirror: {
      name: 'Mirror',
      description: 'Build one side, and the other side builds itself.',
    },
    subtract: {
      name: 'Hole cutter',
      description: 'Turn any shape into a hole in Shaper, and cut with it.',
    },
    boxFill: {
      name: 'Box',
      description: 'Drag out a whole box of blocks in one go.',
    },
  },
  badges: {
    first_design: {
      name: 'First Design',
      description: 'Save your first design.',
    },
    busy_builder: { name: 'Busy Builder', description: 'Make 10 designs.' },
    master_maker: { name: 'Master Maker', description: 'Make 25 designs.' },
    big_build: {
      name: 'Big Build',
      description: 'Use 500 blocks in one design.',
    },
    rainbow: {
      name: 'Rainbow Maker',
      description: 'Use 8 colours in one design.',
    },
    skyscraper: {
      name: 'Skyscraper',
      description: 'Build something 20 blocks tall.',
    },
    first_challenge: {
      name: 'First Challenge',
      description: 'Hand in your first challenge.',
    },
    problem_solver: {
      name: 'Problem Solver',
      description: 'Hand in 5 challenges.',
    },
    challenge_champion: {
      name: 'Challenge Champion',
      description: 'Hand in 15 challenges.',
    },
    first_star: {
      name: 'First Star',
      description: 'Meet every goal in a challenge.',
    },
    star_collector: { name: 'Star Collector', description: 'Earn 5 stars.' },
    tough_cookie: {
      name: 'Tough Cookie',
      description: 'Hand in a hard challenge.',
    },
    deep_thinker: {
      name: 'Deep Thinker',
      description: 'Say how it went after 3 challenges.',
    },
    explorer: {
      name: 'Explorer',
      description: 'Hand in challenges from 4 different topics.',
    },
    level_five: { name: 'High Five', description: 'Reach level 5.' },
    level_ten: { name: 'Top Ten', description: 'Reach level 10.' },
    competition_winner: {
      name: 'On the Podium',
      description: 'Win a place in a monthly competition.',
    },
  },
};
