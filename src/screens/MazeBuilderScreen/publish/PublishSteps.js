import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ControlledTextField } from '../../../components/ControlledTextField';
import { getViewBox } from '../../../components/maze/MazeDrawing';
import { MazePicture } from '../../../components/maze/MazePicture';
import { MazeSummary } from '../../../components/maze/MazeSummary';
import { Notice } from '../../../components/Notice';
import { AudienceField } from '../../../components/share/AudienceField';
import { PublishBanner } from '../../../components/share/ShareOutcomes';
import { MAZE_THEMES } from '../../../config/mazeThemes';
import { formatRunTime } from '../../../maze/run/formatRunTime';
import { colors, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { BoardDrawing } from '../components/BoardDrawing';

const text = strings.mazeBuilder.publish;
const CHECK_PICTURE_SIZE = 200;
const CARD_PICTURE_SIZE = 136;

/** The maze as the builder shows it, above `message`. */
export function LayoutCheck({ layout, analysis, message }) {
  const blockedCoinCount = analysis.unreachableCoins.length;
  return (
    <>
      <View
        style={[
          styles.stage,
          { backgroundColor: MAZE_THEMES[layout.theme].tint },
        ]}
      >
        <Svg
          width={CHECK_PICTURE_SIZE}
          height={CHECK_PICTURE_SIZE}
          viewBox={getViewBox(layout)}
          aria-hidden
        >
          <BoardDrawing layout={layout} analysis={analysis} />
        </Svg>
      </View>
      <AppText color={colors.textSecondary} align="center">
        {message}
      </AppText>
      {analysis.pathCells && blockedCoinCount > 0 && (
        <Notice
          icon="circle-multiple"
          message={text.testRun.coinsBlocked(blockedCoinCount)}
        />
      )}
    </>
  );
}

export function PublishFields({ form, layout, timeMs, audiences }) {
  return (
    <>
      <MazeSummary layout={layout}>
        <Chip
          tone="plain"
          icon="flag-checkered"
          label={text.form.testRunTime(formatRunTime(timeMs))}
          style={styles.chip}
        />
        <AppText variant="caption">{text.form.immutable}</AppText>
      </MazeSummary>
      <ControlledTextField
        control={form.control}
        name="title"
        label={strings.share.form.titleLabel}
        returnKeyType="done"
      />
      <AudienceField
        audiences={audiences}
        selectedAudience={form.audience}
        getPublicMessage={text.form.audienceMessage}
        onSelect={form.selectAudience}
      />
    </>
  );
}

export function PublishFooter({ form, isSending }) {
  return (
    <>
      {form.submitError && (
        <Notice tone="error" icon="alert-circle" message={form.submitError} />
      )}
      <Button
        icon={form.audience.classId ? 'school' : 'earth'}
        label={text.form.submit}
        isLoading={isSending}
        onPress={form.submitForm}
      />
    </>
  );
}

export function PublishedCard({ maze }) {
  return (
    <PublishBanner>
      <View style={styles.card}>
        <MazePicture layout={maze.layout} size={CARD_PICTURE_SIZE} />
        <AppText variant="bodyBold" numberOfLines={1}>
          {maze.title}
        </AppText>
      </View>
    </PublishBanner>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  chip: { alignSelf: 'flex-start' },
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
