import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SectionCard } from '../../components/challenges/SectionCard';
import { Chip } from '../../components/Chip';
import { HeroAvatar } from '../../components/HeroAvatar';
import { colors, spacing } from '../../theme';
import { strings } from '../../translations';

const { account: text, accounts, roles } = strings.admin;

export function AccountCard({ account }) {
  const { maker, role, accountType, email, friendCode, createdAt } = account;
  const facts = [
    [text.email, email],
    [text.friendCode, friendCode],
    [text.joined, text.date(createdAt)],
  ].filter(([, value]) => value);

  return (
    <SectionCard>
      <View style={styles.identity}>
        <HeroAvatar maker={maker} size={84} />
        <View style={styles.name}>
          <AppText role="heading" variant="heading">
            {maker.displayName}
          </AppText>
          <View style={styles.chips}>
            <Chip
              tone="info"
              label={
                accountType === 'class' ? accounts.classAccount : roles[role]
              }
            />
            <Chip tone="xp" label={text.level(maker.level)} />
          </View>
        </View>
      </View>
      {facts.map(([label, value]) => (
        <View key={label}>
          <AppText variant="captionBold" color={colors.textSecondary}>
            {label}
          </AppText>
          <AppText selectable>{value}</AppText>
        </View>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1, gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
