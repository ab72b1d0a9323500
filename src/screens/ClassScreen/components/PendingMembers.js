import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { HeroAvatar } from '../../../components/HeroAvatar';
import { IconButton } from '../../../components/IconButton';
import { useClassActions } from '../../../hooks/useClassActions';
import { colors, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.teaching.pending;

function PendingRow({ member, actions }) {
  const [isDeciding, setIsDeciding] = useState(false);

  async function sendDecision(decide) {
    setIsDeciding(true);
    await decide(member);
    setIsDeciding(false);
  }

  return (
    <View style={styles.row}>
      <HeroAvatar maker={member} size={42} />
      <AppText variant="bodyBold" numberOfLines={2} style={styles.name}>
        {member.displayName}
      </AppText>
      <IconButton
        icon="close"
        label={text.decline(member.displayName)}
        color={colors.danger}
        isDisabled={isDeciding}
        onPress={() => sendDecision(actions.declineMember)}
      />
      <IconButton
        icon="check-bold"
        label={text.approve(member.displayName)}
        color={colors.textInverse}
        isDisabled={isDeciding}
        onPress={() => sendDecision(actions.approveMember)}
        style={styles.approveButton}
      />
    </View>
  );
}

export function PendingMembers({ classId, members }) {
  const actions = useClassActions(classId);
  if (members.length === 0) {
    return null;
  }
  return (
    <View style={styles.card}>
      <View>
        <AppText role="heading" variant="subheading">
          {text.title(members.length)}
        </AppText>
        <AppText variant="caption">{text.hint}</AppText>
      </View>
      {members.map(member => (
        <PendingRow key={member.id} member={member} actions={actions} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.tints.yellow,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  approveButton: { backgroundColor: colors.success },
});
