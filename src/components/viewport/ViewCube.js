import { useLayoutEffect, useMemo, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { TAP_SLOP_PT } from '../../modeling/camera/GestureArbiter';
import { THREE_QUARTER_ANGLES } from '../../modeling/camera/orbitCamera';
import {
  decomposeFaceProjection,
  FACE_ANGLES,
  FACE_NAMES,
  getFaceOnName,
  pickFace,
} from '../../modeling/camera/viewCube';
import { strings } from '../../translations';
import { ViewCubeFace } from './ViewCubeFace';
import { ANGLED_AREA_SIZE, CUBE_AREA_SIZE, CUBE_EDGE } from './viewCubeStyle';
import { ViewCubeTabs } from './ViewCubeTabs';

const text = strings.editor.camera;
/** The cube is small, so a drag on it turns the view further than one on the scene. */
const DRAG_GAIN = 1.8;
/** Children hold a tap for longer than the gesture's default 500 ms. */
const MAX_TAP_DURATION_MS = 3000;

const ACCESSIBILITY_ACTIONS = FACE_NAMES.map(name => ({
  name,
  label: text.faceView(text.faces[name]),
}));

function projectFaces(pose) {
  return Object.fromEntries(
    FACE_NAMES.map(name => [name, decomposeFaceProjection(name, pose)]),
  );
}

/** Selecting the face that is already in view returns to the three-quarter view. */
function turnToFace(camera, faceName) {
  const isInView = faceName === getFaceOnName(camera.pose);
  camera.animateTo(isInView ? THREE_QUARTER_ANGLES : FACE_ANGLES[faceName]);
}

function getTouchAreaSize(pose) {
  return getFaceOnName(pose) ? CUBE_AREA_SIZE : ANGLED_AREA_SIZE;
}

function createGesture(camera) {
  const toCubeUnits = value =>
    (value - getTouchAreaSize(camera.pose) / 2) / (CUBE_EDGE / 2);
  const drag = Gesture.Pan()
    .withTestId('view-cube-drag')
    .runOnJS(true)
    .minDistance(TAP_SLOP_PT)
    .onChange(event =>
      camera.orbit(event.changeX * DRAG_GAIN, event.changeY * DRAG_GAIN),
    );
  const tap = Gesture.Tap()
    .withTestId('view-cube-tap')
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart(({ x, y }) => {
      const faceName = pickFace(camera.pose, {
        x: toCubeUnits(x),
        y: toCubeUnits(y),
      });
      if (faceName) {
        turnToFace(camera, faceName);
      }
    });
  return Gesture.Race(drag, tap);
}

/** Shows the camera's orientation. Dragging orbits, and tapping a face turns the camera to it. */
export function ViewCube({ camera, style }) {
  const faceOnName = useSyncExternalStore(camera.subscribe, () =>
    getFaceOnName(camera.pose),
  );
  const projections = useSharedValue(projectFaces(camera.pose));
  const touchAreaSize = getTouchAreaSize(camera.pose);
  const gesture = useMemo(() => createGesture(camera), [camera]);

  useLayoutEffect(
    () => camera.subscribe(() => projections.set(projectFaces(camera.pose))),
    [camera, projections],
  );

  return (
    <View
      pointerEvents="box-none"
      style={[styles.centered, styles.frame, style]}
    >
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="group"
          aria-label={text.viewCube}
          aria-valuetext={
            faceOnName ? text.faceView(text.faces[faceOnName]) : text.angledView
          }
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={event =>
            turnToFace(camera, event.nativeEvent.actionName)
          }
          style={[
            styles.centered,
            { width: touchAreaSize, height: touchAreaSize },
          ]}
        >
          {faceOnName && <ViewCubeTabs faceOnName={faceOnName} />}
          {FACE_NAMES.map(name => (
            <ViewCubeFace
              key={name}
              faceName={name}
              projections={projections}
            />
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  frame: { width: CUBE_AREA_SIZE, height: CUBE_AREA_SIZE },
});
