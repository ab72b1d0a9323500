import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { ChallengeTags } from '../challenges/ChallengeTags';
import { colors, spacing } from '../../theme';

export function ChallengeSummary({ challenge, hasTags = true }) {
  return (
    <View style={styles.summary}>
      <AppText role="heading" variant="heading">
        {challenge.title}
      </AppText>
      <AppText color={colors.textSecondary}>{challenge.brief}</AppText>
      {hasTags && <ChallengeTags challenge={challenge} style={styles.tags} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  tags: { marginTop: spacing.xs },
});
