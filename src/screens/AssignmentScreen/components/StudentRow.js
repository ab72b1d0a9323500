import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import {
  countMetGoals,
  getProgressName,
} from '../../../components/assignments/studentProgress';
import { SharedThumbnail } from '../../../components/gallery/SharedThumbnail';
import { HeroAvatar } from '../../../components/HeroAvatar';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

const { detail: text, statuses } = strings.assignments;

function listFacts({ label, maker, submission, feedback }) {
  return [
    label && maker.displayName,
    submission &&
      text.goalCount(countMetGoals(submission), submission.results.length),
    submission?.isLate && text.afterDueDate,
    feedback && text.hasFeedback,
  ].filter(Boolean);
}

export function StudentRow({ student, onPress }) {
  const { userId, maker, status, submission } = student;
  const name = getProgressName(student);
  const facts = listFacts(student);
  const thumbnailPath = submission?.design?.thumbnailPath;

  return (
    <PressableScale
      label={[name, statuses[status], ...facts].join(', ')}
      pressedScale={0.97}
      onPress={onPress}
      style={styles.row}
    >
      <HeroAvatar maker={maker} size={44} />
      <View style={styles.text}>
        <AppText variant="bodyBold" numberOfLines={1}>
          {name}
        </AppText>
        {facts.length > 0 && (
          <AppText variant="caption" color={colors.textSecondary}>
            {facts.join(' · ')}
          </AppText>
        )}
      </View>
      {submission?.hasStar && (
        <Image source={images.star} style={styles.star} />
      )}
      {thumbnailPath ? (
        <SharedThumbnail
          design={{ id: userId, thumbnailPath }}
          style={styles.thumbnail}
        />
      ) : (
        <Icon name="chevron-right" size={26} color={colors.textSecondary} />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  text: { flex: 1, marginLeft: spacing.xs },
  star: { width: 32, height: 32 },
  thumbnail: { width: 56, height: 56, borderRadius: radii.control },
});
