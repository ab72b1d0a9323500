import { createGoals } from '../goals';

test.each([
  [{ type: 'empty' }, null],
  [{ type: 'sizeTooSmall', axis: 'height', amount: 3 }, '3 blocks taller'],
  [{ type: 'sizeTooSmall', axis: 'width', amount: 1 }, '1 block wider'],
  [{ type: 'sizeTooLarge', axis: 'length', amount: 2 }, '2 blocks shorter'],
  [{ type: 'tooFewVoxels', amount: 5 }, 'Add 5 more blocks'],
  [{ type: 'tooManyVoxels', amount: 1 }, 'Take away 1 block'],
  [{ type: 'tooFewColors', amount: 1 }, 'Use 1 more colour'],
  [{ type: 'tooManyColors', amount: 2 }, 'Paint over 2 colours'],
  [{ type: 'disconnected', amount: 2 }, 'Join 2 pieces together'],
  [{ type: 'baseTooSmall', amount: 4 }, '4 more on the floor'],
  [{ type: 'floating', amount: 1 }, 'A piece is floating'],
  [{ type: 'unbalanced' }, 'It tips! Widen the bottom'],
  [{ type: 'asymmetric', amount: 1 }, '1 block needs a twin'],
  [{ type: 'asymmetric', amount: 40 }, 'Make both sides match'],
  [{ type: 'holeMissing' }, 'Make a hole right through'],
  [{ type: 'holeTooSmall' }, 'Make the hole bigger'],
  [{ type: 'cavityMissing' }, 'Build a floor, then walls'],
  [{ type: 'cavityFloorMissing' }, 'Give it a floor inside'],
  [{ type: 'cavityTooNarrow' }, 'Make more room inside'],
  [{ type: 'cavityTooShallow', amount: 2 }, 'Walls 2 blocks taller'],
  [{ type: 'spanMissing' }, 'Build two sides and a top'],
  [{ type: 'spanTooShort', amount: 2 }, 'Sides 2 blocks further apart'],
  [{ type: 'spanTooLow', amount: 1 }, 'Gap 1 block higher'],
  [{ type: 'tooSmallMm', axis: 'length', amount: 4 }, '4 mm longer'],
  [{ type: 'tooLargeMm', axis: 'height', amount: 1 }, '1 mm lower'],
  [{ type: 'tooManyShapes', amount: 2 }, 'Take away 2 shapes'],
  [{ type: 'shapeMissing', shape: 'torus', amount: 1 }, 'Add 1 torus ring'],
  [
    { type: 'shapeMissing', shape: 'cone', amount: 2, hasSome: true },
    'Add 2 more cones',
  ],
  [{ type: 'tooFewShapeKinds', amount: 2 }, 'Try 2 more kinds of shape'],
  [
    { type: 'partMissing', kind: 'accessories', partIds: ['cape', 'wings'] },
    'Extras: cape or wings',
  ],
  [
    { type: 'colorMissing', colorIds: ['red', 'sky', 'lime', 'pink'] },
    'Try red, sky blue or lime',
  ],
  [{ type: 'tooFewAccessories', amount: 1 }, 'Add 1 more extra'],
])('the shortfall %j reads %j', (shortfall, expected) => {
  const criteria = [
    { id: 'goal', text: 'A goal', rule: { type: 'connected' } },
  ];
  const [goal] = createGoals(
    criteria,
    [{ id: 'goal', isMet: false, shortfall }],
    [],
  );
  expect(goal.shortfallText).toBe(expected);
});

test('a stored tick cannot meet a measured goal', () => {
  const criteria = [
    { id: 'goal', text: 'A goal', rule: { type: 'connected' } },
  ];
  const results = [{ id: 'goal', isMet: false, shortfall: { type: 'empty' } }];
  expect(createGoals(criteria, results, ['goal'])).toMatchObject([
    { isMet: false, isCheckable: false },
  ]);
});
