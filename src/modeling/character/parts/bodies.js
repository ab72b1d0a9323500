/**
 * A body is a set of proportions. Outfits and accessories are modelled on the standard torso,
 * and `torsoScale` stretches them with it about the hips.
 */
export const BODIES = {
  standard: { hipY: 0.6, torsoScale: [1, 1, 1], limbScale: [1, 1, 1] },
  small: {
    hipY: 0.46,
    torsoScale: [0.9, 0.84, 0.92],
    limbScale: [0.92, 0.86, 0.92],
  },
  tall: {
    hipY: 0.84,
    torsoScale: [0.94, 1.14, 0.94],
    limbScale: [0.95, 1.16, 0.95],
  },
  round: {
    hipY: 0.54,
    torsoScale: [1.3, 1.04, 1.42],
    limbScale: [1.14, 1, 1.14],
  },
  strong: {
    hipY: 0.68,
    torsoScale: [1.28, 1.1, 1.1],
    limbScale: [1.34, 1.14, 1.34],
  },
};
