import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const { blue, green, orange, violet, yellow } = colors.tints;
const CATEGORY_STYLES = {
  designs: { icon: 'cube', tint: blue },
  progress: { icon: 'star', tint: yellow },
  social: { icon: 'heart', tint: orange },
  account: { icon: 'account', tint: green },
  device: { icon: 'cellphone', tint: green },
  classes: { icon: 'school', tint: violet },
};
const MIN_PICTURE_SIZE = 72;
const MAX_PICTURE_SIZE = 300;
// The header, the heading, four rows and two buttons.
const RESERVED_HEIGHT = 590;

/** A picture and a heading above the kinds of data. `labels` has each row's text, by category. */
export function DataSummary({ image, tint, title, message, labels }) {
  const { height } = useWindowDimensions();
  const size = Math.min(
    MAX_PICTURE_SIZE,
    Math.max(MIN_PICTURE_SIZE, height - RESERVED_HEIGHT),
  );
  const pictureStyle = { width: size, height: size };

  return (
    <>
      <View style={[styles.picture, pictureStyle]}>
        <View style={[styles.disc, { backgroundColor: tint }]} />
        <Image source={image} resizeMode="contain" style={pictureStyle} />
      </View>
      <View>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color={colors.textSecondary} align="center">
          {message}
        </AppText>
      </View>
      <View style={styles.card}>
        {Object.entries(labels).map(([category, label]) => (
          <CategoryRow key={category} category={category} label={label} />
        ))}
      </View>
    </>
  );
}

function CategoryRow({ category, label }) {
  const { icon, tint } = CATEGORY_STYLES[category];
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { backgroundColor: tint }]}>
        <Icon name={icon} size={20} />
      </View>
      <AppText variant="bodyBold" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center' },
  disc: { position: 'absolute', inset: '5%', borderRadius: radii.pill },
  card: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  label: { flex: 1 },
});
