/** The steps of design thinking, in order. `tint` is a key of `colors.tints`. */
export const DESIGN_STEPS = [
  { id: 'empathise', icon: 'heart', tint: 'orange' },
  { id: 'define', icon: 'bullseye-arrow', tint: 'violet' },
  { id: 'ideate', icon: 'lightbulb-on', tint: 'yellow' },
  { id: 'prototype', icon: 'cube', tint: 'blue' },
  { id: 'test', icon: 'magnify', tint: 'green' },
];
