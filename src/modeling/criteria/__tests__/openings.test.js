import {
  clearBox,
  expectMet,
  expectShortfall,
  extrudeDrawing,
  listBox,
} from './shapes';

const cup = [
  ...listBox([0, 0, 0], [5, 4, 5]),
  ...clearBox([1, 1, 1], [3, 3, 3]),
];
const tube = [...cup, ...clearBox([1, 0, 1], [3, 1, 3])];
const arch = extrudeDrawing(['######', '#....#', '#....#']);
const frame = extrudeDrawing(['######', '#....#', '#....#', '######']);

describe('throughHole', () => {
  const rule = { type: 'throughHole', minSize: 2 };
  const missing = { type: 'holeMissing' };

  test('a hole may run along any axis', () => {
    expectMet(rule, frame);
    expectMet(rule, tube);
  });

  test('an arch, a cup and an open ring have no hole', () => {
    expectShortfall(rule, arch, missing);
    expectShortfall(rule, cup, missing);
    expectShortfall(
      rule,
      extrudeDrawing(['####', '#..#', '#...', '####']),
      missing,
    );
  });

  test('the border of the grid does not close a ring', () => {
    expectShortfall(
      rule,
      extrudeDrawing(['###', '..#', '..#', '###']),
      missing,
    );
  });

  test('a slot is measured by its narrow side', () => {
    expectShortfall(rule, extrudeDrawing(['######', '#....#', '######']), {
      type: 'holeTooSmall',
    });
  });

  test('an obstacle behind the hole blocks it', () => {
    expectShortfall(
      rule,
      [...frame, ...listBox([0, 0, 5], [6, 4, 1])],
      missing,
    );
  });
});

describe('openCavity', () => {
  const rule = { type: 'openCavity', minWidth: 3, minDepth: 3 };

  test('a cup holds something', () => {
    expectMet(rule, cup);
  });

  test('a tube needs a floor', () => {
    expectShortfall(rule, tube, { type: 'cavityFloorMissing' });
  });

  test('a lid or a missing wall leaves no cavity', () => {
    expectShortfall(rule, [...cup, ...listBox([0, 4, 0], [5, 1, 5])], {
      type: 'cavityMissing',
    });
    expectShortfall(rule, [...cup, ...clearBox([0, 1, 1], [1, 3, 3])], {
      type: 'cavityMissing',
    });
  });

  test('the depth ends at the lowest gap in the wall', () => {
    expectShortfall(rule, [...cup, [0, 3, 2, 0]], {
      type: 'cavityTooShallow',
      amount: 1,
    });
    expectShortfall(rule, [...cup, [0, 2, 2, 0]], {
      type: 'cavityTooShallow',
      amount: 2,
    });
  });

  test('the walls need no corner posts', () => {
    expectMet(rule, [...cup, ...clearBox([0, 1, 0], [1, 3, 1])]);
  });

  test('an overhanging rim narrows the opening', () => {
    expectShortfall(rule, [...cup, [1, 3, 1]], {
      type: 'cavityTooNarrow',
    });
  });

  test('a stepped bowl is measured from the step that the square rests on', () => {
    const bowl = [
      ...listBox([0, 0, 0], [5, 5, 5]),
      ...clearBox([1, 2, 1], [3, 3, 3]),
      [2, 1, 2, 0],
    ];
    expectMet(rule, bowl);
    expectShortfall({ ...rule, minDepth: 4 }, bowl, {
      type: 'cavityTooShallow',
      amount: 1,
    });
  });
});

describe('clearSpan', () => {
  const rule = { type: 'clearSpan', minLength: 4, minHeight: 2 };
  const missing = { type: 'spanMissing' };

  test('a bridge may stand on the floor or on a base of its own', () => {
    expectMet(rule, arch);
    expectMet(rule, frame);
  });

  test('a table on four legs spans a gap', () => {
    const legs = [
      [0, 0],
      [0, 5],
      [5, 0],
      [5, 5],
    ].flatMap(([x, z]) => listBox([x, 0, z], [1, 2, 1]));
    expectMet(rule, [...legs, ...listBox([0, 2, 0], [6, 1, 6])]);
  });

  test('it needs a whole roof and a support at each end', () => {
    expectShortfall(
      rule,
      extrudeDrawing(['######', '#.....', '#.....']),
      missing,
    );
    expectShortfall(
      rule,
      extrudeDrawing(['######', '#....#', '#.....']),
      missing,
    );
    expectShortfall(
      rule,
      extrudeDrawing(['###.##', '#....#', '#....#']),
      missing,
    );
  });

  test('a floating arch spans nothing', () => {
    expectShortfall(
      rule,
      arch.map(([x, y, z]) => [x, y + 1, z]),
      missing,
    );
  });

  test('a back wall closes the gap', () => {
    expectShortfall(rule, [...arch, ...listBox([0, 0, 2], [6, 3, 1])], missing);
  });

  test('the shortfall names the dimension to enlarge', () => {
    expectShortfall({ ...rule, minHeight: 5 }, arch, {
      type: 'spanTooLow',
      amount: 3,
    });
    expectShortfall({ ...rule, minLength: 6 }, arch, {
      type: 'spanTooShort',
      amount: 2,
    });
    expectShortfall({ ...rule, minLength: 5, minHeight: 5 }, arch, {
      type: 'spanTooShort',
      amount: 1,
    });
  });

  test('a middle pillar splits the gap', () => {
    expectShortfall(rule, extrudeDrawing(['#######', '#..#..#', '#..#..#']), {
      type: 'spanTooShort',
      amount: 2,
    });
  });
});
