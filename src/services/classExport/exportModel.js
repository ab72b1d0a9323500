import {
  analyzePrint,
  createStlExport,
  getPrintabilityWarnings,
} from '../../modeling/export';
import { parseScene } from '../../modeling/scene';
import { getBoundsSize } from '../../modeling/solid/bounds';
import { scaleProgress } from '../../modeling/steps';
import { roundSizeMm } from '../export/printSize';

/**
 * Exports a scene of any module at its own size, or smaller so that it fits `maxSizeMm`.
 *
 * @param {string} sceneText
 * @param {number | null} maxSizeMm the limit of the longest side
 * @returns {Generator<number, { bytes: Uint8Array, sizeMm: number[], isShrunk: boolean, warnings: string[] }>}
 */
export function* exportModel(sceneText, maxSizeMm) {
  const scene = parseScene(sceneText);
  const { bounds, connectedComponentCount } = yield* scaleProgress(
    analyzePrint(scene),
    0,
    0.5,
  );
  const extents = getBoundsSize(bounds);
  const ownScale = scene.exportScale ?? 1;
  const exportScale = Math.min(
    ownScale,
    (maxSizeMm ?? Infinity) / Math.max(...extents),
  );
  const sizeMm = extents.map(extent => roundSizeMm(extent * exportScale));
  return {
    bytes: yield* scaleProgress(
      createStlExport({ ...scene, exportScale }),
      0.5,
      1,
    ),
    sizeMm,
    isShrunk: exportScale < ownScale,
    warnings: getPrintabilityWarnings({ sizeMm, connectedComponentCount }),
  };
}
