import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { Notice } from '../Notice';

const text = strings.classAccounts.join;

/** The class that a join code leads to, and what its teacher will see. */
export function ClassPreviewCard({ preview }) {
  return (
    <>
      <View accessible style={styles.card}>
        <AppText variant="title" color={colors.wordmark} align="center">
          {preview.className}
        </AppText>
        <AppText variant="subheading" align="center">
          {text.teacher(preview.teacherName)}
        </AppText>
      </View>
      <Notice tone="info" icon="eye" message={text.teacherSeesDesigns} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.tints.violet,
  },
});
