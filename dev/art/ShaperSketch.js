import { createEmptyScene } from '../../src/modeling/scene';
import { getTextAspectRatio } from '../../src/modeling/solid/text';
import { getPaletteColor } from '../../src/screens/EditorScreen/shaper/shapeCatalog';

/** Rotations that point a shape's Y axis at the viewer, or to the left. */
export const FORWARD = [90, 0, 0];
export const LEFTWARD = [0, 0, 90];
/** The rotation of text that is read from above. */
export const FLAT = [-90, 0, 0];
export const SIDES = [-1, 1];

const TEXT_THICKNESS_MM = 3;

// Adding 0 turns -0, which JSON does not keep, into 0.
const roundToTenth = value => Math.round(value * 10) / 10 + 0;

/** Returns `count` points, evenly spaced on a horizontal circle. Angle 0 faces the viewer. */
export function listCirclePoints(count, radius, startDeg = 0) {
  return Array.from({ length: count }, (_, index) => {
    const angleDeg = startDeg + (360 * index) / count;
    const angle = (angleDeg * Math.PI) / 180;
    return {
      x: radius * Math.sin(angle),
      z: radius * Math.cos(angle),
      angleDeg,
    };
  });
}

/**
 * Draws a Shaper design with solids. Each shape takes a palette colour name, its centre and its
 * size in millimetres (one number for all three axes), and an optional rotation in degrees.
 */
export class ShaperSketch {
  constructor() {
    this.nodes = [];
  }

  addShape(type, colorName, position, size, rotation = [0, 0, 0], fields = {}) {
    const sizeMm = Array.isArray(size) ? size : [size, size, size];
    this.nodes.push({
      id: `${type}-${this.nodes.length + 1}`,
      type,
      positionMm: position.map(roundToTenth),
      rotationDeg: rotation.map(roundToTenth),
      sizeMm: sizeMm.map(roundToTenth),
      color: getPaletteColor(colorName),
      isSubtractive: false,
      ...fields,
    });
  }

  addCube(...parameters) {
    this.addShape('cube', ...parameters);
  }

  addSphere(...parameters) {
    this.addShape('sphere', ...parameters);
  }

  addCylinder(...parameters) {
    this.addShape('cylinder', ...parameters);
  }

  addCone(...parameters) {
    this.addShape('cone', ...parameters);
  }

  addTorus(...parameters) {
    this.addShape('torus', ...parameters);
  }

  addText(colorName, text, position, height, rotation) {
    const size = [height * getTextAspectRatio(text), height, TEXT_THICKNESS_MM];
    this.addShape('text', colorName, position, size, rotation, { text });
  }

  /** Two eyes that look at the viewer, `spacing` apart. */
  addEyes([x, y, z], spacing, size) {
    SIDES.forEach(side => {
      const eyeX = x + (side * spacing) / 2;
      this.addSphere('white', [eyeX, y, z], size);
      this.addSphere('navy', [eyeX, y, z + size * 0.3], size * 0.6);
    });
  }
}

/** Returns the Shaper scene that `drawDesign(sketch)` draws. */
export function drawShaperScene(drawDesign) {
  const sketch = new ShaperSketch();
  drawDesign(sketch);
  return { ...createEmptyScene('shaper'), nodes: sketch.nodes };
}
