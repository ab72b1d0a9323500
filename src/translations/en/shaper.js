export const shaper = {};
