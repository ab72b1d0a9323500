import { Image, StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';

/** An illustration that takes only the height that its siblings and the keyboard leave free. */
export function StepPicture({ source, minHeight = 0 }) {
  return (
    <View style={[styles.area, { minHeight }]}>
      <View style={styles.frame}>
        <View style={styles.disc} />
      </View>
      <Image source={source} resizeMode="contain" style={styles.picture} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, maxHeight: 320 },
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    height: '88%',
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.tints.yellow,
  },
  picture: { position: 'absolute', width: '100%', height: '100%' },
});
