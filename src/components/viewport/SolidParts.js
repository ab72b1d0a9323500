import { useThree } from '@react-three/fiber';
import { useLayoutEffect, useState } from 'react';
import { Group } from 'three';
import { PartMeshes } from './PartMeshes';

/**
 * Draws the result of `createDisplayParts` in scene millimetres. `createMaterial(color)`
 * replaces the default material, and is read once.
 */
export function SolidParts({ parts, createMaterial }) {
  const invalidate = useThree(state => state.invalidate);
  const [meshes] = useState(() => new PartMeshes(new Group(), createMaterial));

  useLayoutEffect(() => {
    meshes.setParts(parts);
    invalidate();
  }, [invalidate, meshes, parts]);

  useLayoutEffect(
    () => () => {
      meshes.dispose();
      invalidate();
    },
    [invalidate, meshes],
  );

  return <primitive object={meshes.group} />;
}
