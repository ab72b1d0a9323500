import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { colors, radii, spacing } from '../../../theme';

/** Names where a design came from. Without `onPress`, the source cannot be opened. */
export function CreditLink({ icon, tint, color, caption, title, onPress }) {
  const style = [styles.row, { backgroundColor: tint }];
  const content = (
    <>
      <View style={styles.iconDisc}>
        <Icon name={icon} size={20} color={color} />
      </View>
      <View style={styles.text}>
        <AppText variant="caption" color={colors.textSecondary}>
          {caption}
        </AppText>
        <AppText variant="bodyBold">{title}</AppText>
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  }
  return (
    <PressableScale
      label={`${caption} ${title}`}
      pressedScale={0.97}
      onPress={onPress}
      style={style}
    >
      {content}
      <Icon name="chevron-right" color={colors.textSecondary} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  iconDisc: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
});
