import { useIsFocused } from '@react-navigation/native';
import { Canvas } from '@react-three/fiber';
import { StyleSheet, View } from 'react-native';
import { SceneLights } from './SceneLights';

// Canvas spreads its style, so it must be a plain object.
const CANVAS_STYLE = { flex: 1 };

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
      )}
    </View>
  );
}
