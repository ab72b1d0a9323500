import { useFrame } from '@react-three/fiber';
import { useEffect, useRef, useState } from 'react';
import { getBuildPlateBounds } from '../../../modeling/voxel/buildPlate';
import { colors } from '../../../theme';
import { createPlateMaterial } from './createPlateMaterial';
import { writeFootprint } from './writeFootprint';

const THICKNESS = 0.3;
const BORDER = 0.06;

/**
 * The floor, which grows with the model. It is drawn first and without depth, since
 * the model's lowest faces are coplanar with it. The model's edits request the frames.
 */
export function BuildPlate({ grid }) {
  const [material] = useState(createPlateMaterial);
  const plateRef = useRef(null);
  const slabRef = useRef(null);
  // The grid returns the same bounds object until its occupancy changes.
  const drawnBoundsRef = useRef(undefined);

  useEffect(
    () => () => {
      material.uniforms.footprint.value.dispose();
      material.dispose();
    },
    [material],
  );

  useFrame(({ camera }) => {
    slabRef.current.visible = camera.position.y > -THICKNESS;
    if (drawnBoundsRef.current === grid.getBounds()) {
      return;
    }
    drawnBoundsRef.current = grid.getBounds();
    const { min, max } = getBuildPlateBounds(grid);
    plateRef.current.position.set(
      (min[0] + max[0]) / 2,
      0,
      (min[1] + max[1]) / 2,
    );
    plateRef.current.scale.set(
      max[0] - min[0] + 2 * BORDER,
      1,
      max[1] - min[1] + 2 * BORDER,
    );
    const footprint = material.uniforms.footprint.value;
    writeFootprint(grid, footprint.image.data);
    footprint.needsUpdate = true;
  });

  return (
    <group ref={plateRef} name="buildPlate">
      <mesh ref={slabRef} position-y={-THICKNESS / 2} renderOrder={-2}>
        <boxGeometry args={[1, THICKNESS, 1]} />
        <meshLambertMaterial
          color={colors.buildPlate.edge}
          depthTest={false}
          depthWrite={false}
        />
      </mesh>
      <mesh material={material} rotation-x={-Math.PI / 2} renderOrder={-1}>
        <planeGeometry />
      </mesh>
    </group>
  );
}
