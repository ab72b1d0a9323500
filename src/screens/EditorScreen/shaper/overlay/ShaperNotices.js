import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { HintBubble } from '../../../../components/editor/HintBubble';
import { Notice } from '../../../../components/Notice';
import { ProgressBar } from '../../../../components/ProgressBar';
import { colors, radii, shadows, sizes, spacing } from '../../../../theme';
import { strings } from '../../../../translations';

const text = strings.shaper;

/** The first step for an empty design, a running cut's progress, or what went wrong with it. */
export function ShaperNotices({ tools }) {
  const { cuts, panelId, setIsCutShown } = tools;
  const { document } = cuts;
  const isEmpty = useSyncExternalStore(document.subscribe, () =>
    document.isEmpty(),
  );
  const progress = useSyncExternalStore(cuts.subscribe, cuts.getProgress);
  const problem = useSyncExternalStore(cuts.subscribe, cuts.getProblem);

  function cancelCuts() {
    cuts.cancelCuts();
    setIsCutShown(false);
  }

  if (progress !== null) {
    return (
      <View style={[styles.panel, styles.progress]}>
        <View style={styles.status}>
          <AppText variant="bodyBold">{text.cut.running}</AppText>
          <ProgressBar
            progress={progress}
            label={text.cut.running}
            color={colors.modules.shaper}
          />
        </View>
        <Button
          isCompact
          variant="secondary"
          label={strings.common.cancel}
          onPress={cancelCuts}
        />
      </View>
    );
  }
  if (problem) {
    return (
      <View pointerEvents="none">
        <Notice
          tone="error"
          icon="alert-circle"
          message={text.cut[problem]}
          style={styles.panel}
        />
      </View>
    );
  }
  return (
    isEmpty &&
    panelId === 'add' && <HintBubble icon="gesture-tap" message={text.empty} />
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: sizes.panelMaxWidth,
    alignSelf: 'center',
    ...shadows.card,
  },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  status: { flex: 1, gap: spacing.xs },
});
