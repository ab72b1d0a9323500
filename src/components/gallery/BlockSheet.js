import { useMutation, useQueryClient } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { describeRequestFailure } from '../../api/describeRequestFailure';
import { blockMaker } from '../../api/safety';
import { useUserServices } from '../../hooks/useUserServices';
import { evictMaker } from '../../services/gallery/evictContent';
import { colors, radii, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { HeroAvatar } from '../HeroAvatar';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { showToast } from '../toast';

const text = strings.sharedDesign.block;

const EFFECTS = [
  { icon: 'eye-off-outline', message: text.effects.hidden },
  { icon: 'bell-off-outline', message: text.effects.private },
  { icon: 'undo-variant', message: text.effects.reversible },
];

/**
 * Confirms, blocks `maker` and evicts their work from the cache. `onBlocked` runs once the sheet
 * has hidden, so it may remove the screen.
 */
export function BlockSheet({ maker, isVisible, onClose, onHidden, onBlocked }) {
  const services = useUserServices();
  const queryClient = useQueryClient();
  const block = useMutation({
    mutationFn: () => blockMaker(services.client, maker.id),
  });

  // Eviction may unmount this sheet's owner, so it waits until the sheet has hidden.
  function finishBlock() {
    evictMaker(queryClient, services, maker.id);
    showToast({ type: 'success', message: text.blocked(maker.displayName) });
    onBlocked?.();
  }

  function handleHidden() {
    block.reset();
    onHidden?.();
    if (block.isSuccess) {
      finishBlock();
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={text.title(maker.displayName)}
      onClose={() => !block.isPending && onClose()}
      onHidden={handleHidden}
    >
      <HeroAvatar maker={maker} size={72} style={styles.avatar} />
      {EFFECTS.map(({ icon, message }) => (
        <View key={icon} style={styles.effect}>
          <View style={styles.iconDisc}>
            <Icon name={icon} color={colors.primary} />
          </View>
          <AppText style={styles.message}>{message}</AppText>
        </View>
      ))}
      {block.isError && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={describeRequestFailure(block.error)}
        />
      )}
      <Button
        variant="danger"
        icon="account-cancel"
        label={text.confirm}
        isLoading={block.isPending}
        onPress={() => block.mutate(undefined, { onSuccess: () => onClose() })}
      />
      <Button
        variant="secondary"
        label={strings.common.cancel}
        isDisabled={block.isPending}
        onPress={onClose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  avatar: { alignSelf: 'center' },
  effect: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconDisc: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.tints.blue,
  },
  message: { flex: 1 },
});
