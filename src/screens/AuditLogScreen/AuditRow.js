import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors, radii, shadows, spacing } from '../../theme';
import { strings } from '../../translations';

const { audit: text, roles } = strings.admin;
const { blue, green, orange, violet, yellow } = colors.tints;
const TARGET_STYLES = {
  design: ['cube', blue, colors.primary],
  comment: ['chat', blue, colors.primary],
  maze: ['gamepad-variant', blue, colors.primary],
  entry: ['trophy', yellow, colors.accentText],
  competition: ['trophy', yellow, colors.accentText],
  class: ['school', green, colors.success],
  assignment: ['clipboard-text', green, colors.success],
  user: ['account', orange, colors.warningText],
  challenge: ['lightbulb-on', violet, colors.modules.shaper],
};

export function AuditRow({ entry }) {
  const { actor, targetType, createdAt } = entry;
  const [icon, backgroundColor, color] = TARGET_STYLES[targetType];
  return (
    <View accessible style={styles.row}>
      <View style={[styles.disc, { backgroundColor }]}>
        <Icon name={icon} size={24} color={color} />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyBold">{text.sentence(entry)}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {actor
            ? `${actor.displayName} · ${roles[actor.role]}`
            : text.deletedActor}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {text.time(createdAt)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  disc: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
});
