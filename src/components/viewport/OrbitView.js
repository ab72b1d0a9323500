import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureArbiter } from '../../modeling/camera/GestureArbiter';
import { colors, radii, shadows, spacing } from '../../theme';
import { strings } from '../../translations';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { CameraRig } from './CameraRig';
import { createSoftDiscs } from './shapes/createSoftDiscs';
import { TouchSurface } from './TouchSurface';
import { useOrbitCamera } from './useOrbitCamera';
import { Viewport } from './Viewport';
import { ZOOM_STEP } from './ZoomControls';

const text = { ...strings.editor.camera, ...strings.sharedDesign.viewer };

/** The angles of a default thumbnail, so that the model replaces it without turning. */
const INITIAL_ANGLES = { yaw: 0.555, pitch: 0.4 };
const SHADOW_SCALE = 0.72;
const SHADOW_GAP_MM = 0.05;

const getSize = ({ min, max }) => max.map((value, axis) => value - min[axis]);

function getCameraLimits(bounds) {
  const diagonal = Math.hypot(...getSize(bounds));
  // The margin keeps the shadow between the near and far planes.
  const margin = diagonal / 4;
  return {
    sceneBounds: {
      min: bounds.min.map(value => value - margin),
      max: bounds.max.map(value => value + margin),
    },
    minDistance: diagonal * 0.8,
    maxDistance: diagonal * 8,
  };
}

function GroundShadow({ bounds }) {
  const mesh = useMemo(() => {
    const [width, , depth] = getSize(bounds);
    const [x, y, z] = bounds.min;
    const disc = {
      position: [x + width / 2, y - SHADOW_GAP_MM, z + depth / 2],
      radius: width * SHADOW_SCALE,
      depthRadius: depth * SHADOW_SCALE,
      opacity: 0.13,
    };
    return createSoftDiscs([disc], { detail: 4 });
  }, [bounds]);
  useEffect(() => () => mesh.geometry.dispose(), [mesh]);
  return <primitive object={mesh} />;
}

/** One model under the editor's camera and gestures. Its limits are fixed when it mounts. */
export function OrbitView({ model, insets, onCreated }) {
  const { element, bounds } = model;
  const { top, bottom } = insets;
  const camera = useOrbitCamera(getCameraLimits(bounds));
  const arbiter = useMemo(() => new GestureArbiter(camera), [camera]);
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const [hasMoved, setHasMoved] = useState(false);

  useLayoutEffect(() => {
    if (width === 0 || height === 0) {
      return undefined;
    }
    camera.setSize({ width, height });
    camera.setPose({ ...camera.pose, ...INITIAL_ANGLES });
    camera.frameBounds(bounds, { top, bottom }, { isAnimated: false });
    const unsubscribe = camera.subscribe(() => {
      unsubscribe();
      setHasMoved(true);
    });
    return unsubscribe;
  }, [bottom, bounds, camera, height, top, width]);

  return (
    <View
      testID="design-viewer"
      // A covered screen may be laid out with no size, which must not reset the camera.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setLayout(layout)
      }
      style={StyleSheet.absoluteFill}
    >
      <Viewport onCreated={onCreated}>
        <CameraRig camera={camera} />
        <GroundShadow bounds={bounds} />
        {element}
      </Viewport>
      <TouchSurface
        arbiter={arbiter}
        accessible
        role="img"
        aria-label={text.label}
      />
      <View
        pointerEvents="box-none"
        style={[styles.controls, { bottom: bottom + spacing.sm }]}
      >
        {hasMoved ? (
          <IconButton
            icon="fit-to-screen"
            label={text.frame}
            color={colors.textSecondary}
            onPress={() => camera.frameBounds(bounds, insets)}
          />
        ) : (
          <View pointerEvents="none">
            <Chip tone="plain" icon="rotate-3d-variant" label={text.hint} />
          </View>
        )}
        <View style={styles.zoomButtons}>
          <IconButton
            isPlain
            icon="magnify-plus-outline"
            label={text.zoomIn}
            color={colors.textSecondary}
            onPress={() => camera.zoomBy(ZOOM_STEP)}
          />
          <IconButton
            isPlain
            icon="magnify-minus-outline"
            label={text.zoomOut}
            color={colors.textSecondary}
            onPress={() => camera.zoomBy(1 / ZOOM_STEP)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  zoomButtons: {
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...shadows.card,
  },
});
