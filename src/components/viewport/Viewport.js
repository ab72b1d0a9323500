import { useIsFocused } from '@react-navigation/native';
import { Canvas } from '@react-three/fiber';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { strings } from '../../translations';
import { Notice } from '../Notice';
import { SceneLights } from './SceneLights';

// Canvas spreads its style, so it must be a plain object.
const CANVAS_STYLE = { flex: 1 };

function ViewportFailure() {
  return (
    <View style={styles.failure}>
      <Notice icon="cube-off-outline" message={strings.common.viewportFailed} />
    </View>
  );
}

/**
 * A lit, transparent Canvas that fills its parent, ignores touches and renders
 * on demand. It is mounted only while its screen is focused, so that the app
 * holds one GL context at a time; scene state must live outside it.
 */
export function Viewport({ children, ...canvasProps }) {
  const isFocused = useIsFocused();
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      {isFocused && (
        <ErrorBoundary FallbackComponent={ViewportFailure}>
          <Canvas
            flat
            frameloop="demand"
            pointerEvents="none"
            style={CANVAS_STYLE}
            {...canvasProps}
          >
            <SceneLights />
            {children}
          </Canvas>
        </ErrorBoundary>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { flex: 1, justifyContent: 'center', padding: spacing.xl },
});
