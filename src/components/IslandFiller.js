import { Image, StyleSheet, View } from 'react-native';
import { images } from '../assets';

/** A picture of the island that takes only the height that a form and the keyboard leave free. */
export function IslandFiller() {
  return (
    <View style={styles.area}>
      <Image
        source={images.welcomeIsland}
        resizeMode="contain"
        style={styles.picture}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, maxHeight: 480 },
  picture: { position: 'absolute', width: '100%', height: '100%' },
});
