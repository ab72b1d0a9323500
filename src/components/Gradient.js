import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../platform/PlatformContext';
import { gradients } from '../theme';

const ORIGIN = { x: 0, y: 0 };
const END_POINTS = {
  horizontal: { x: 1, y: 0 },
  vertical: { x: 0, y: 1 },
  diagonal: { x: 1, y: 1 },
};

/**
 * A View with a gradient background. The native gradient gets no children: on iOS
 * it runs through the legacy interop layer, which mounts later insertions wrongly.
 */
export function Gradient({
  colors = gradients.primary,
  direction = 'horizontal',
  locations,
  style,
  children,
  ...viewProps
}) {
  const { LinearGradient } = usePlatform();
  return (
    <View style={[styles.container, style]} {...viewProps}>
      <LinearGradient
        colors={colors}
        locations={locations}
        start={ORIGIN}
        end={END_POINTS[direction]}
        pointerEvents="none"
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden' } });
