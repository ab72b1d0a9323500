import { useMutation, useQueryClient } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { describeRequestFailure } from '../../../api/describeRequestFailure';
import { unblockMaker } from '../../../api/safety';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { HeroAvatar } from '../../../components/HeroAvatar';
import { showToast } from '../../../components/toast';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { useUserServices } from '../../../hooks/useUserServices';
import { restoreMaker } from '../../../services/gallery/evictContent';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.sharedDesign.blockedMakers;

export function BlockedMakerRow({ maker }) {
  const { isOffline } = useSyncStatus();
  const services = useUserServices();
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () => unblockMaker(services.client, maker.id),
    onSuccess() {
      restoreMaker(queryClient, services, maker.id);
      showToast({
        type: 'success',
        message: text.unblocked(maker.displayName),
      });
    },
    onError: error =>
      showToast({ type: 'error', message: describeRequestFailure(error) }),
  });

  return (
    <View style={styles.row}>
      <HeroAvatar maker={maker} size={48} />
      <AppText variant="bodyBold" numberOfLines={2} style={styles.name}>
        {maker.displayName}
      </AppText>
      <Button
        isCompact
        variant="secondary"
        label={text.unblock}
        aria-label={text.unblockLabel(maker.displayName)}
        isDisabled={isOffline}
        isLoading={isPending}
        onPress={() => mutate()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  name: { flex: 1 },
});
