import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { colors, spacing } from '../../../theme';

/** A picture above a sentence, for a list or a sheet that scrolls by itself. */
export function PictureMessage({ image, message, children }) {
  return (
    <View style={styles.content}>
      <Image source={image} resizeMode="contain" style={styles.picture} />
      <AppText color={colors.textSecondary} align="center">
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  picture: { width: 150, height: 150 },
});
