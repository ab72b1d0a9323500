import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { MakerLink } from '../../../components/gallery/MakerLink';
import { IconButton } from '../../../components/IconButton';
import { HideButton } from '../../../components/teaching/HideButton';
import { useCompetition, useIsJudge } from '../../../hooks/useCompetitions';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import { PlacePicker } from './PlacePicker';

const text = strings.competitions;

export function EntryDetails({ entry, onReport, onRemove }) {
  const { competition } = useCompetition(entry.competitionId);
  const isJudge = useIsJudge();
  const isHidden = entry.status === 'hidden';
  const canAward = isJudge && competition?.status === 'judging';

  return (
    <>
      <View style={styles.row}>
        <MakerLink
          maker={entry.author}
          caption={competition?.theme}
          style={styles.maker}
        />
        {entry.placement && !canAward && (
          <Chip tone="xp" icon="trophy" label={text.place(entry.placement)} />
        )}
        {isHidden && <Chip icon="eye-off-outline" label={text.entry.hidden} />}
        {isJudge && (
          <IconButton
            icon="trash-can-outline"
            label={text.entry.remove}
            onPress={onRemove}
          />
        )}
        {!isJudge && !entry.isOwn && !isHidden && (
          <IconButton
            icon="flag-outline"
            label={text.entry.report}
            onPress={onReport}
          />
        )}
      </View>
      {canAward && <PlacePicker entry={entry} />}
      {entry.hideClassId && (
        <HideButton
          classId={entry.hideClassId}
          target={{ targetType: 'entry', targetId: entry.id }}
          isHidden={isHidden}
          style={styles.hideButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  maker: { flex: 1 },
  hideButton: { marginTop: spacing.sm },
});
