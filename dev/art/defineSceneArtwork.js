import { SceneAssembler } from '../../src/screens/WorldScreen/scene/SceneAssembler';
import { addFillLight } from './addFillLight';
import { frameObject, STILL_DETAIL } from './frameObject';

/**
 * A square artwork of `size` pixels that shows what `addContents(assembler)` adds.
 * `fillIntensity` is that of `addFillLight`. The remaining options are those of `frameObject`.
 */
export function defineSceneArtwork({
  name,
  directory,
  size,
  addContents,
  fillIntensity = 0,
  ...framing
}) {
  return {
    name,
    directory,
    width: size,
    height: size,
    build(artwork) {
      const assembler = new SceneAssembler({ detail: STILL_DETAIL });
      addContents(assembler);
      const { root } = assembler.createScene();
      if (fillIntensity > 0) {
        addFillLight(root, fillIntensity);
      }
      return frameObject(root, artwork, framing);
    },
  };
}
