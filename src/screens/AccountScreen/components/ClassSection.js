import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { JoinClassSheet } from '../../../components/classAccounts/JoinClassSheet';
import { Icon } from '../../../components/Icon';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.classroom;
const STATUS_TONES = { active: 'success', pending: 'warning' };

/** The user's memberships, and a way to join a class. */
export function ClassSection({ user }) {
  const [isJoining, setIsJoining] = useState(false);
  const hasClass = user.classes.length > 0;

  return (
    <View style={styles.card}>
      <AppText role="heading" variant="subheading">
        {text.membership.title}
      </AppText>
      {user.classes.map(({ id, name, status }) => (
        <View key={id} accessible style={styles.row}>
          <Icon name="school" size={24} color={colors.primary} />
          <AppText variant="bodyBold" style={styles.name}>
            {name}
          </AppText>
          <Chip
            tone={STATUS_TONES[status]}
            label={text.membership.statuses[status]}
          />
        </View>
      ))}
      {!hasClass && (
        <AppText color={colors.textSecondary}>{text.membership.none}</AppText>
      )}
      <Button
        isCompact
        variant="secondary"
        icon="plus"
        label={hasClass ? text.join.openAnother : text.join.open}
        onPress={() => setIsJoining(true)}
      />
      <JoinClassSheet
        isVisible={isJoining}
        onClose={() => setIsJoining(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
