import {
  useLayoutEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { useEditorArbiter } from '../../../components/editor/useEditorArbiter';
import { CELL_SIZE } from '../../../components/maze/svgPaths';
import { TouchSurface } from '../../../components/viewport/TouchSurface';
import { analyzeLayout } from '../../../maze/editing/analyzeLayout';
import { strings } from '../../../translations';
import { BoardDrawing, Crosshair } from './BoardDrawing';
import { ReachabilityChips } from './ReachabilityChips';

/** A pan or a zoom renders only this component, as `children` keep their identity. */
function CameraTransform({ camera, children }) {
  const pose = useSyncExternalStore(camera.subscribe, camera.getPose);
  return (
    pose && (
      <G
        transform={`translate(${pose.x} ${pose.y}) scale(${
          pose.cellSize / CELL_SIZE
        })`}
      >
        {children}
      </G>
    )
  );
}

/** The maze being edited, under the chips that say what can be reached. */
export function Board({ document, camera, tool }) {
  const layout = useSyncExternalStore(
    document.subscribe,
    document.getVisibleLayout,
  );
  const activeCell = useSyncExternalStore(
    document.subscribe,
    document.getActiveCell,
  );
  const analysis = useMemo(() => analyzeLayout(layout), [layout]);
  const arbiter = useEditorArbiter(camera, tool);
  const [viewport, setViewport] = useState(null);
  const { width, height } = layout;

  useLayoutEffect(() => {
    if (viewport) {
      camera.setSizes(viewport, { width, height });
    }
  }, [camera, height, viewport, width]);

  return (
    <>
      <ReachabilityChips layout={layout} analysis={analysis} />
      <View
        testID="maze-board"
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={styles.viewport}
      >
        {viewport && (
          <>
            <Svg
              width={viewport.width}
              height={viewport.height}
              style={StyleSheet.absoluteFill}
              aria-hidden
            >
              <CameraTransform camera={camera}>
                <BoardDrawing layout={layout} analysis={analysis} />
                {activeCell && <Crosshair layout={layout} cell={activeCell} />}
              </CameraTransform>
            </Svg>
            <TouchSurface
              arbiter={arbiter}
              aria-label={strings.mazeBuilder.board(width, height)}
            />
          </>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
