import { SceneAssembler } from '../../src/screens/WorldScreen/scene/SceneAssembler';
import { frameObject, STILL_DETAIL } from './frameObject';

/**
 * A square artwork of `size` pixels that shows what `addContents(assembler)` adds.
 * The remaining options are those of `frameObject`.
 */
export function defineSceneArtwork({
  name,
  directory,
  size,
  addContents,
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
      return frameObject(assembler.createScene().root, artwork, framing);
    },
  };
}
