import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { colors, radii, shadows, spacing } from '../../../theme';

const MAX_SHOWN_COUNT = 99;
const BUTTON_SIZE = 52;

/** A round button with a badge that shows a positive `count`. `label` must include the count. */
export function CountButton({ icon, label, count, badgeColor, onPress }) {
  return (
    <PressableScale
      label={label}
      pressedScale={0.88}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={26} />
      {count > 0 && (
        <View style={[styles.badge, { backgroundColor: badgeColor }]}>
          <AppText
            variant="captionBold"
            color={colors.textInverse}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </AppText>
        </View>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.pill,
  },
});
