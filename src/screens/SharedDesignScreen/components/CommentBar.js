import { useState } from 'react';
import {
  AccessibilityInfo,
  ActivityIndicator,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describeRequestFailure } from '../../../api/describeRequestFailure';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { showToast } from '../../../components/toast';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { colors, radii, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.sharedDesign.comments;

const PRESET_ICONS = {
  great_colours: 'palette',
  clever_idea: 'lightbulb-on',
  love_it: 'star',
  great_detail: 'magnify',
  how_made: 'hammer-wrench',
  want_print: 'printer-3d',
};

function ChipButton({ icon, title, isLoading, style, ...pressableProps }) {
  return (
    <PressableScale style={[styles.chip, style]} {...pressableProps}>
      <View style={styles.chipIcon}>
        {isLoading ? (
          <ActivityIndicator size="small" color={colors.primaryEdge} />
        ) : (
          <Icon name={icon} size={20} color={colors.primaryEdge} />
        )}
      </View>
      <AppText variant="bodyBold" color={colors.primaryEdge}>
        {title}
      </AppText>
    </PressableScale>
  );
}

/** One-tap comments, after a button for free text if `commentMode` allows it. */
export function CommentBar({ commentMode, postComment, onWrite }) {
  const paddingBottom = useSafeAreaInsets().bottom;
  const { isOffline } = useSyncStatus();
  const [pendingPresetId, setPendingPresetId] = useState(null);

  async function postPreset(presetId) {
    setPendingPresetId(presetId);
    try {
      await postComment({ presetId });
      AccessibilityInfo.announceForAccessibility(text.sent);
    } catch (error) {
      showToast({ type: 'error', message: describeRequestFailure(error) });
    }
    setPendingPresetId(null);
  }

  if (commentMode === 'none') {
    return <View style={{ paddingBottom }} />;
  }
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.chips, isOffline && styles.disabled]}
      >
        {commentMode === 'free' && (
          <ChipButton
            icon="pencil"
            title={text.write}
            label={text.writeLabel}
            disabled={isOffline}
            onPress={onWrite}
            style={styles.writeChip}
          />
        )}
        {Object.entries(PRESET_ICONS).map(([presetId, icon]) => (
          <ChipButton
            key={presetId}
            icon={icon}
            title={text.presets[presetId]}
            label={text.sendPreset(text.presets[presetId])}
            isLoading={pendingPresetId === presetId}
            disabled={isOffline || pendingPresetId !== null}
            onPress={() => postPreset(presetId)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.border },
  chips: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  disabled: { opacity: 0.45 },
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.tints.blue,
  },
  chipIcon: { minWidth: 20 },
  writeChip: {
    borderWidth: 2,
    borderColor: colors.secondaryEdge,
    backgroundColor: colors.card,
  },
});
