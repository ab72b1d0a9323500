import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isNotFound } from '../../api/ApiError';
import { getMakerQuery } from '../../api/gallery';
import { images } from '../../assets';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { BlockSheet } from '../../components/gallery/BlockSheet';
import { GalleryGridSkeleton } from '../../components/gallery/GalleryGrid';
import { GalleryList } from '../../components/gallery/GalleryList';
import { LoadFailureState } from '../../components/gallery/LoadFailureState';
import { IconButton } from '../../components/IconButton';
import { MessageState } from '../../components/MessageState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useQueryStatus } from '../../hooks/useQueryStatus';
import { useUserServices } from '../../hooks/useUserServices';
import { colors, spacing } from '../../theme';
import { strings } from '../../translations';
import { MakerCard, MakerCardSkeleton } from './components/MakerCard';

const text = strings.gallery.maker;

function MakerHeader({ maker }) {
  return (
    <View style={styles.header}>
      {maker ? <MakerCard maker={maker} /> : <MakerCardSkeleton />}
      <AppText role="heading" variant="heading">
        {text.sharedDesigns}
      </AppText>
    </View>
  );
}

function MakerDesigns({ maker }) {
  const isOwnPage = useCurrentUser()?.id === maker.id;
  const insets = useSafeAreaInsets();
  const filters = useMemo(() => ({ authorId: maker.id }), [maker.id]);
  return (
    <GalleryList
      filters={filters}
      header={<MakerHeader maker={maker} />}
      bottomInset={insets.bottom}
      emptyState={
        <MessageState
          image={images.emptyGallery}
          tint={colors.tints.violet}
          title={text.emptyTitle}
          message={isOwnPage ? text.ownEmpty : text.empty}
        />
      }
    />
  );
}

export function MakerScreen({ navigation, route }) {
  const query = useQuery({
    ...getMakerQuery(useUserServices(), route.params.makerId),
    enabled: useIsFocused(),
  });
  const { error, refresh } = useQueryStatus(query);
  const [isBlockSheetVisible, setIsBlockSheetVisible] = useState(false);
  const isModerator = useCurrentUser()?.role === 'moderator';
  const maker = query.data;
  // The server's 404 overrides a cached copy.
  const isGone = isNotFound(query.error);

  function showGallery() {
    navigation.popTo('Tabs', { screen: 'Gallery' });
  }

  function renderContent() {
    if (isGone) {
      return (
        <MessageState image={images.contentGone} {...text.notFound}>
          <Button
            icon="image-multiple"
            label={text.openGallery}
            onPress={showGallery}
          />
        </MessageState>
      );
    }
    if (maker) {
      return <MakerDesigns key={maker.id} maker={maker} />;
    }
    return error ? (
      <LoadFailureState onRetry={refresh} />
    ) : (
      <>
        <MakerHeader />
        <GalleryGridSkeleton />
      </>
    );
  }

  return (
    <View testID="maker-screen" style={styles.screen}>
      <ScreenHeader title={text.title} onBack={navigation.goBack}>
        {maker?.canBlock && !isGone && (
          <IconButton
            icon="account-cancel-outline"
            label={text.blockMaker(maker.displayName)}
            onPress={() => setIsBlockSheetVisible(true)}
          />
        )}
        {maker && isModerator && (
          <IconButton
            icon="account-cog"
            label={strings.admin.account.open(maker.displayName)}
            onPress={() =>
              navigation.navigate('AdminAccount', { userId: maker.id })
            }
          />
        )}
      </ScreenHeader>
      {renderContent()}
      {maker && (
        <BlockSheet
          maker={maker}
          isVisible={isBlockSheetVisible}
          onClose={() => setIsBlockSheetVisible(false)}
          // The screen below this one is usually a design by the blocked maker.
          onBlocked={navigation.popToTop}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.xs },
});
