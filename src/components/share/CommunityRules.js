import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** The per-user setting that records acceptance of the rules. */
export const RULES_SETTING = 'hasAcceptedCommunityRules';

const text = strings.share.rules;
const RULES = [
  { id: 'kind', icon: 'heart', color: colors.like, tint: colors.tints.orange },
  {
    id: 'friendly',
    icon: 'emoticon-happy',
    color: colors.success,
    tint: colors.tints.green,
  },
  {
    id: 'own',
    icon: 'cube',
    color: colors.primary,
    tint: colors.tints.blue,
  },
  {
    id: 'report',
    icon: 'flag',
    color: colors.modules.shaper,
    tint: colors.tints.violet,
  },
];

/** The safety reminder and the community rules. */
export function CommunityRules() {
  return (
    <View style={styles.list}>
      <View style={[styles.row, styles.safetyCard]}>
        <View style={[styles.disc, { backgroundColor: colors.xp }]}>
          <Icon name="shield-check" size={26} />
        </View>
        <View style={styles.text}>
          <AppText variant="subheading">{text.safetyTitle}</AppText>
          <AppText>{text.safetyMessage}</AppText>
        </View>
      </View>
      <AppText role="heading" variant="subheading">
        {text.heading}
      </AppText>
      {RULES.map(({ id, icon, color, tint }) => (
        <View key={id} accessible style={styles.row}>
          <View style={[styles.disc, { backgroundColor: tint }]}>
            <Icon name={icon} size={24} color={color} />
          </View>
          <View style={styles.text}>
            <AppText variant="bodyBold">{text.items[id].title}</AppText>
            <AppText variant="caption" color={colors.textSecondary}>
              {text.items[id].message}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  safetyCard: {
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.tints.yellow,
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
