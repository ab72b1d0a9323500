import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { AnimatedHeart } from '../../../components/gallery/AnimatedHeart';
import { PressableScale } from '../../../components/PressableScale';
import { useDesign } from '../../../hooks/useDesign';
import { useEditorNavigation } from '../../../hooks/useEditorNavigation';
import { useLikeToggle } from '../../../hooks/useLikeToggle';
import { useRemixDesign } from '../../../hooks/useRemixDesign';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { colors, radii, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.sharedDesign;

function LikeButton({ design }) {
  const { title, isLiked, likeCount } = design;
  const { toggleLike, isDisabled } = useLikeToggle(design);
  const getLabel = isLiked ? strings.gallery.unlike : strings.gallery.like;
  return (
    <PressableScale
      label={getLabel(title, likeCount)}
      disabled={isDisabled}
      onPress={toggleLike}
      style={[styles.action, styles.likeEdge, isDisabled && styles.disabled]}
    >
      <View style={styles.likeFace}>
        <AnimatedHeart isLiked={isLiked} size={24} />
        <AppText variant="subheading" color={colors.like}>
          {likeCount}
        </AppText>
      </View>
    </PressableScale>
  );
}

function RemixButton({ design }) {
  const { isOffline } = useSyncStatus();
  const remixDesign = useRemixDesign();
  const [isRemixing, setIsRemixing] = useState(false);

  async function startRemix() {
    setIsRemixing(true);
    await remixDesign(design);
    setIsRemixing(false);
  }

  return (
    <Button
      icon="source-fork"
      label={text.remix}
      isDisabled={isOffline || !design.permissions.canRemix}
      isLoading={isRemixing}
      onPress={startRemix}
      style={styles.action}
    />
  );
}

function OpenButton({ designId }) {
  const navigation = useNavigation();
  const { openDesign } = useEditorNavigation();
  const ownDesign = useDesign(designId);
  return (
    <Button
      icon="pencil"
      label={text.openOwn}
      // A new device may not have downloaded the design yet; it will appear in the Workshop.
      onPress={() =>
        ownDesign
          ? openDesign(ownDesign)
          : navigation.popTo('Tabs', { screen: 'Workshop' })
      }
      style={styles.action}
    />
  );
}

export function DesignActions({ design }) {
  const { isOwner, canRemix } = design.permissions;
  return (
    <>
      <View style={styles.row}>
        <LikeButton design={design} />
        {isOwner ? (
          <OpenButton designId={design.id} />
        ) : (
          <RemixButton design={design} />
        )}
      </View>
      {!isOwner && !canRemix && (
        <AppText variant="caption" color={colors.textSecondary} align="right">
          {text.remixOff}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  action: { flex: 1 },
  disabled: { opacity: 0.45 },
  likeEdge: {
    paddingBottom: sizes.buttonEdge,
    borderRadius: radii.pill,
    backgroundColor: colors.likeEdge,
  },
  likeFace: {
    flexGrow: 1,
    minHeight: sizes.buttonHeight - sizes.buttonEdge,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.likeTint,
  },
});
