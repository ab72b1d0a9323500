import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../assets';
import { AppText } from '../AppText';
import { colors, spacing } from '../../theme';
import { strings } from '../../translations';

export function StarHint() {
  return (
    <View style={styles.row}>
      <Image source={images.star} style={styles.star} />
      <AppText
        variant="captionBold"
        color={colors.textSecondary}
        style={styles.text}
      >
        {strings.challenges.brief.starHint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  star: { width: 28, height: 28, marginLeft: -2 },
  text: { flex: 1 },
});
