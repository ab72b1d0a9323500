/**
 * Builders for the subset of the Lottie format that lottie-ios, lottie-android and the browser
 * player all draw: shape layers, paths, solid and gradient fills, and keyframed transforms.
 */

/** Cubic Bézier timing curves, as `[x1, y1, x2, y2]`. */
export const EASINGS = {
  linear: [0.33, 0.33, 0.67, 0.67],
  easeOut: [0.1, 0.8, 0.3, 1],
  easeIn: [0.45, 0, 0.85, 0.6],
  easeInOut: [0.42, 0, 0.58, 1],
};

function parseColor(hexColor) {
  return [1, 3, 5].map(
    offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255,
  );
}

/** `keyframes` holds `[frame, value, easing]`; the easing leads to the next keyframe. */
export function createAnimatedValue(keyframes) {
  return {
    a: 1,
    k: keyframes.map(([frame, value, easing = EASINGS.linear]) => ({
      t: Math.round(frame),
      s: [value].flat(),
      o: { x: easing[0], y: easing[1] },
      i: { x: easing[2], y: easing[3] },
    })),
  };
}

function createProperty(value) {
  return value.k ? value : { a: 0, k: value };
}

function createTransform({
  position = [0, 0],
  rotation = 0,
  scale = [100, 100],
  opacity = 100,
} = {}) {
  return {
    a: createProperty([0, 0]),
    p: createProperty(position),
    r: createProperty(rotation),
    s: createProperty(scale),
    o: createProperty(opacity),
  };
}

export function createPolygon(points) {
  const tangents = points.map(() => [0, 0]);
  return {
    ty: 'sh',
    ks: createProperty({ c: true, v: points, i: tangents, o: tangents }),
  };
}

export function createFill(hexColor) {
  return {
    ty: 'fl',
    c: createProperty([...parseColor(hexColor), 1]),
    o: createProperty(100),
    r: 1,
  };
}

/** One colour about the origin. `opacityStops` holds `[offset, opacity]`, both in [0, 1]. */
export function createRadialFill(hexColor, radius, opacityStops) {
  const colorStops = opacityStops.map(([offset]) => [
    offset,
    ...parseColor(hexColor),
  ]);
  return {
    ty: 'gf',
    t: 2,
    s: createProperty([0, 0]),
    e: createProperty([radius, 0]),
    g: {
      p: colorStops.length,
      k: createProperty([...colorStops.flat(), ...opacityStops.flat()]),
    },
    o: createProperty(100),
    r: 1,
  };
}

/** A group in which `fill` paints every one of `polygons`. */
export function createGroup(polygons, fill) {
  return {
    ty: 'gr',
    it: [...polygons, fill, { ty: 'tr', ...createTransform() }],
  };
}

export function createShapeLayer(name, groups, transform) {
  return { ty: 4, nm: name, ks: createTransform(transform), shapes: groups };
}

/** A square composition. The first of `layers` is drawn on top. */
export function createComposition({
  name,
  size,
  frameRate,
  frameCount,
  layers,
}) {
  return {
    v: '5.7.0',
    nm: name,
    w: size,
    h: size,
    fr: frameRate,
    ip: 0,
    op: frameCount,
    ddd: 0,
    assets: [],
    layers: layers.map((layer, index) => ({
      ind: index + 1,
      ip: 0,
      // A layer is hidden from `op` on, and the last frame stays on screen.
      op: frameCount + 1,
      st: 0,
      sr: 1,
      ...layer,
    })),
  };
}

/** Compact JSON with numbers rounded to two decimal places. */
export function serializeComposition(composition) {
  return JSON.stringify(composition, (key, value) =>
    typeof value === 'number' ? Number(value.toFixed(2)) : value,
  );
}
