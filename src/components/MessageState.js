import {
  Image,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';

const MIN_PICTURE_SIZE = 96;
const MAX_PICTURE_SIZE = 260;

/**
 * A full-area empty, error or offline state. `children` are its buttons. The picture shrinks to
 * leave `reservedHeight` of the window for everything else.
 */
export function MessageState({
  image,
  tint = colors.tints.blue,
  title,
  message,
  reservedHeight = 0,
  children,
}) {
  const { height } = useWindowDimensions();
  const pictureSize = Math.min(
    MAX_PICTURE_SIZE,
    height * 0.28,
    Math.max(MIN_PICTURE_SIZE, height - reservedHeight),
  );
  const pictureStyle = { width: pictureSize, height: pictureSize };

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={pictureStyle}>
        <View style={[styles.disc, { backgroundColor: tint }]} />
        <Image source={image} resizeMode="contain" style={pictureStyle} />
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText
        color={colors.textSecondary}
        align="center"
        style={styles.message}
      >
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: spacing.xxl,
  },
  disc: { position: 'absolute', inset: spacing.md, borderRadius: radii.pill },
  message: { maxWidth: 320 },
  actions: {
    width: '100%',
    maxWidth: sizes.panelMaxWidth * 0.65,
    gap: spacing.md,
    marginTop: spacing.lg,
  },
});
