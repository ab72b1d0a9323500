const RANGE = ['min', 'max'];

/** The parameters of each rule type in docs/goals.md. */
export const RULE_PARAMETERS = {
  size: ['axis', ...RANGE],
  voxelCount: RANGE,
  colorCount: RANGE,
  connected: [],
  flatBase: ['minArea'],
  staticStability: [],
  mirrorSymmetry: [],
  throughHole: ['minSize'],
  openCavity: ['minWidth', 'minDepth'],
  clearSpan: ['minLength', 'minHeight'],
  shapeCount: RANGE,
  shapeKindCount: RANGE,
  shapeUsed: ['shape', 'min'],
  hasText: [],
  partUsed: ['kind', 'partIds'],
  colorUsed: ['kind', 'colorIds'],
  accessoryCount: ['min'],
};

export const RULE_TYPES_BY_MODULE = {
  blocker: [
    'size',
    'voxelCount',
    'colorCount',
    'connected',
    'flatBase',
    'staticStability',
    'mirrorSymmetry',
    'throughHole',
    'openCavity',
    'clearSpan',
  ],
  shaper: [
    'size',
    'shapeCount',
    'shapeKindCount',
    'shapeUsed',
    'colorCount',
    'hasText',
    'connected',
    'staticStability',
  ],
  character: ['size', 'partUsed', 'colorUsed', 'accessoryCount'],
};

export const MIN_CRITERION_COUNT = 3;
export const MAX_CRITERION_COUNT = 5;
export const XP_BY_DIFFICULTY = { easy: 50, medium: 100, hard: 150 };

export const isRuleSupported = (rule, module) =>
  !rule || RULE_TYPES_BY_MODULE[module].includes(rule.type);
