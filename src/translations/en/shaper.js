const UNITS = { move: ' mm', resize: ' mm', rotate: '°' };

export const shaper = {
  shapes: {
    cube: 'Cube',
    sphere: 'Sphere',
    cylinder: 'Cylinder',
    cone: 'Cone',
    torus: 'Torus',
    text: 'Text',
    group: 'Group',
  },
  addShape: name => `Add ${name.toLowerCase()}`,
  hole: 'Hole',
  listedShape: (name, number, isHole) =>
    `${name}${isHole ? ' hole' : ''}, shape ${number}`,
  empty: 'Tap a shape to start',
  emptyPanel: 'Add a shape first',
  addFirst: 'Add a shape',
  pickOne: 'Pick a shape',
  panels: {
    add: 'Add',
    move: 'Move',
    resize: 'Size',
    rotate: 'Turn',
    color: 'Colour',
    tools: 'Tools',
  },
  actions: {
    multiSelect: 'Pick more shapes',
    selectAll: 'All',
    duplicate: 'Duplicate',
    delete: 'Delete',
    editText: 'Change the words',
    group: 'Group',
    ungroup: 'Split',
    subtract: 'Hole',
    showCut: 'Show cut',
    align: 'Align',
    flip: 'Flip',
    drop: 'Drop',
    snap: 'Snap',
  },
  hints: {
    multiSelect: 'Tap every shape you want',
    needsTwo: 'Pick two or more shapes first',
    grouped: 'Now they move as one',
    subtractOn: 'This shape now cuts a hole',
    subtractOff: 'This shape is solid again',
    trySubtract: 'Pick a shape, then tap Hole in Tools',
    showCutOn: 'This is how it will print',
    showCutOff: 'Holes are see-through again',
    noHoles: 'There are no holes to cut yet',
    dropped: 'Resting on the floor',
    snapOn: 'Steps of 1 mm and 15°',
    snapOff: 'Snap is off',
  },
  limits: {
    too_many_nodes: limits => ({
      message: 'That would be too many shapes',
      detail: `A design holds ${limits.MAX_NODE_COUNT}. Delete some first.`,
    }),
    too_deep: limits => ({
      message: 'Too many groups inside groups',
      detail: `They go ${limits.MAX_GROUP_DEPTH} deep. Split one first.`,
    }),
    out_of_range: () => ({
      message: 'A shape would be too tiny or too huge',
      detail: 'Nothing was changed.',
    }),
  },
  measurements: {
    move: { title: 'Position in mm', labels: ['Across', 'Up', 'Forward'] },
    resize: { title: 'Size in mm', labels: ['Width', 'Height', 'Depth'] },
    rotate: { title: 'Angle in degrees', labels: ['Tip', 'Spin', 'Lean'] },
    value: (mode, value) => `${value}${UNITS[mode]}`,
    edit: (label, value) => `${label}, ${value}`,
    keepProportions: 'Keep its shape',
    alwaysProportional: 'Shapes together grow and shrink as one.',
    submit: 'Done',
    errors: {
      empty: () => 'needs a number.',
      invalid: () => 'needs a number, like 12.5.',
      too_small: ({ min }) => `must be at least ${min}.`,
      too_large: ({ max }) => `can be up to ${max}.`,
    },
    refusal: (label, problem, value) =>
      `${label} ${problem} It is still ${value}.`,
  },
  text: {
    add: { title: 'Add text', submit: 'Add' },
    edit: { title: 'Change the words', submit: 'Done' },
    label: 'Your words',
    placeholder: 'Your name',
    empty: 'Type a word or a name.',
    tooLong: maxLength => `Use ${maxLength} letters or fewer.`,
    missingGlyphs: characters =>
      `We can't make ${characters
        .map(character => `“${character}”`)
        .join(', ')} in 3D. Try something else there.`,
  },
  align: {
    title: 'Line up with the biggest',
    options: [
      ['Left', 'Centre', 'Right'],
      ['Bottom', 'Halfway', 'Top'],
      ['Back', 'Middle', 'Front'],
    ],
  },
  flip: {
    title: 'Flip',
    options: ['Left to right', 'Upside down', 'Front to back'],
  },
  cut: {
    running: 'Cutting holes…',
    failed:
      "The holes couldn't be cut. Your design is safe. Move one a little.",
    everythingRemoved:
      'The hole takes everything away. Shrink it or move it. If it is in a group, tap Split first.',
  },
  guide: {
    move: 'Drag to move',
    resize: 'Pull an arrow to resize',
    type: 'Tap a size to type it',
  },
};
