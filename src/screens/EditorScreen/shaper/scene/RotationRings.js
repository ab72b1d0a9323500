import { useFrame } from '@react-three/fiber';
import { useRef } from 'react';
import { RING_RADIUS_PT } from '../../../../modeling/solid/editing/handles';
import { ScreenProjection } from '../../../../modeling/solid/editing/ScreenProjection';
import { getSelectionBox } from '../../../../modeling/solid/editing/selectionBox';
import { AXIS_COLORS } from '../axes';

const TUBE_RADIUS_PT = 2;
/** Turns a torus, which circles Z, to circle each axis. */
const RING_ROTATIONS = [
  [0, Math.PI / 2, 0],
  [Math.PI / 2, 0, 0],
  [0, 0, 0],
];

/** The tracks of the rotate handles, at a constant size on the screen. */
export function RotationRings({ tool }) {
  const groupRef = useRef(null);

  useFrame(() => {
    const group = groupRef.current;
    const nodes = tool.document.getSelectedNodes();
    group.visible = nodes.length > 0;
    if (group.visible) {
      const { center } = getSelectionBox(nodes);
      const projection = new ScreenProjection(tool.camera);
      const activeIndex = tool.getActiveHandleIndex();
      group.position.copy(center);
      group.scale.setScalar(1 / projection.getPointsPerMm(center));
      group.children.forEach((ring, axis) => {
        ring.visible = activeIndex === null || activeIndex === axis;
      });
    }
  });

  return (
    <group ref={groupRef} name="rotationRings" renderOrder={4}>
      {RING_ROTATIONS.map((rotation, axis) => (
        <mesh key={axis} rotation={rotation}>
          <torusGeometry args={[RING_RADIUS_PT, TUBE_RADIUS_PT, 6, 64]} />
          <meshBasicMaterial
            transparent
            color={AXIS_COLORS[axis]}
            opacity={0.6}
            depthTest={false}
          />
        </mesh>
      ))}
    </group>
  );
}
