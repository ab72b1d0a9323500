import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getBlockedMakersQuery } from '../../api/safety';
import { images } from '../../assets';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { MessageState } from '../../components/MessageState';
import { Notice } from '../../components/Notice';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useUserServices } from '../../hooks/useUserServices';
import { colors, radii, sizes, spacing } from '../../theme';
import { strings } from '../../translations';
import { BlockedMakerRow } from './components/BlockedMakerRow';

const { blockedMakers: text, loadFailure } = strings.sharedDesign;

function MakerList({ makers, isOffline }) {
  const insets = useSafeAreaInsets();
  const header = isOffline ? (
    <Notice
      icon="cloud-off-outline"
      title={strings.common.offlineTitle}
      message={text.offline}
    />
  ) : (
    <AppText color={colors.textSecondary}>{text.introduction}</AppText>
  );
  const footer = makers.hasMore && (
    <Button
      variant="secondary"
      label={text.loadMore}
      isLoading={makers.isLoadingMore}
      onPress={makers.loadMore}
    />
  );

  return (
    <FlatList
      data={makers.items}
      renderItem={({ item }) => (
        <BlockedMakerRow maker={item} isDisabled={isOffline} />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer || null}
      onEndReached={makers.loadMore}
      contentContainerStyle={[
        styles.column,
        { paddingBottom: insets.bottom + spacing.lg },
      ]}
    />
  );
}

export function BlockedMakersScreen({ navigation }) {
  const { isOffline } = useSyncStatus();
  const makers = usePagedQuery(
    getBlockedMakersQuery(useUserServices()),
    'makers',
  );

  function renderContent() {
    if (makers.isLoading) {
      return (
        <View
          role="progressbar"
          aria-label={strings.common.loading}
          style={styles.column}
        >
          <Skeleton style={styles.rowSkeleton} />
          <Skeleton style={styles.rowSkeleton} />
        </View>
      );
    }
    if (makers.error) {
      return (
        <MessageState
          image={isOffline ? images.offlineState : images.errorState}
          tint={colors.tints.orange}
          title={text.loadFailureTitle}
          message={isOffline ? loadFailure.offlineMessage : loadFailure.message}
        >
          <Button
            icon="refresh"
            label={strings.common.tryAgain}
            onPress={makers.refresh}
          />
        </MessageState>
      );
    }
    if (makers.items.length === 0 && !makers.hasMore) {
      return (
        <MessageState
          image={images.allClear}
          tint={colors.tints.green}
          {...text.empty}
        />
      );
    }
    return <MakerList makers={makers} isOffline={isOffline} />;
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader title={text.title} onBack={navigation.goBack} />
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.tabletMinWidth,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  rowSkeleton: { height: 72, borderRadius: radii.card },
});
