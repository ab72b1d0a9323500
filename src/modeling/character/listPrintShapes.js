import { Vector3 } from 'three';
import { closeTemplate } from '../shapes/closeTemplate';
import { ShapeList } from '../shapes/ShapeList';
import { CharacterRig } from './CharacterRig';
import { addBase, FIGURE_TRANSFORM } from './figurine';
import { getCharacterParts } from './getCharacterParts';

/** A thinner shape, such as a freckle or an eye's highlight, is only drawn. */
export const MIN_FEATURE_MM = 1;
const PRINT_DETAIL = 1.2;

/** Keeps the shapes that are thick enough to print, as closed meshes. */
class PrintShapeList extends ShapeList {
  addTemplate(template, color, options, size) {
    const { mesh, extent } = closeTemplate(template);
    const matrix = this.getShapeMatrix(options, size);
    const scale = new Vector3().setFromMatrixScale(matrix);
    const thicknessMm = options.tubeRadius
      ? ((2 * options.tubeRadius) / options.radius) * Math.min(...scale)
      : Math.min(...scale.multiply(extent));
    if (thicknessMm >= MIN_FEATURE_MM) {
      this.shapes.push({ ...mesh, matrix });
    }
  }
}

/**
 * Returns the overlapping closed meshes of a character and its base.
 * @returns {{ positions: Float32Array, indices: Uint32Array, matrix: import('three').Matrix4 }[]} `matrix` maps to millimetres
 */
export function listPrintShapes({ partIds, colors }) {
  const list = new PrintShapeList({ detail: PRINT_DETAIL });
  const rig = new CharacterRig(getCharacterParts(partIds), colors);
  addBase(list);
  list.addGroup(FIGURE_TRANSFORM, () => rig.addFigure(list));
  return list.shapes;
}
