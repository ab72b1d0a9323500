import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { colors, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.exportSheet;

/** Says why an empty design cannot be exported. */
export function EmptyExport({ onClose }) {
  return (
    <>
      <View style={styles.card}>
        <Image
          source={images.emptyWorkshop}
          resizeMode="contain"
          style={styles.picture}
        />
        <View style={styles.text}>
          <AppText variant="subheading">{text.emptyTitle}</AppText>
          <AppText color={colors.textSecondary}>{text.emptyMessage}</AppText>
        </View>
      </View>
      <Button label={text.keepBuilding} icon="cube" onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.tints.blue,
  },
  picture: { width: 112, height: 112 },
  text: { flex: 1, gap: spacing.xs },
});
