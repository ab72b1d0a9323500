import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { images } from '../../assets';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import {
  LibraryGrid,
  LibraryGridSkeleton,
} from '../../components/library/LibraryGrid';
import { MessageState } from '../../components/MessageState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RetryState } from '../../components/RetryState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ShareSheet } from '../../components/share/ShareSheet';
import { ThumbnailRenderer } from '../../components/thumbnails/ThumbnailRenderer';
import { useDesigns } from '../../hooks/useDesigns';
import { useEditorNavigation } from '../../hooks/useEditorNavigation';
import { useNamedSheets } from '../../hooks/useNamedSheets';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { colors, spacing } from '../../theme';
import { strings } from '../../translations';
import { DesignCard } from './components/DesignCard';
import { DesignSheets } from './components/DesignSheets';
import { ModulePickerSheet } from './components/ModulePickerSheet';

const text = strings.workshop;

export function WorkshopScreen() {
  const { designs, isLoading, error, refresh } = useDesigns();
  const { isOffline } = useSyncStatus();
  const { startDesign, openDesign } = useEditorNavigation();
  const [selectedDesign, setSelectedDesign] = useState(null);
  const [sharingDesignId, setSharingDesignId] = useState(null);
  const { openSheet, closeSheet, getSheetProps } = useNamedSheets();
  const openModulePicker = () => openSheet('modulePicker');

  function renderContent() {
    if (designs.length > 0) {
      return (
        <>
          <LibraryGrid
            items={designs}
            renderCard={design => (
              <DesignCard
                design={design}
                onOpen={openDesign}
                onShowOptions={setSelectedDesign}
              />
            )}
            onRefresh={refresh}
          />
          <Button
            label={text.newDesign}
            icon="plus"
            onPress={openModulePicker}
            style={styles.newButton}
          />
        </>
      );
    }
    if (isLoading) {
      return <LibraryGridSkeleton />;
    }
    if (error) {
      return (
        <RetryState
          title={text.error.title}
          message={text.error.message}
          onRetry={refresh}
        >
          <Button
            variant="secondary"
            label={text.newDesign}
            icon="plus"
            onPress={openModulePicker}
          />
        </RetryState>
      );
    }
    return (
      <MessageState
        image={images.emptyWorkshop}
        title={text.empty.title}
        message={text.empty.message}
      >
        <Button
          label={text.empty.action}
          icon="cube-outline"
          onPress={openModulePicker}
        />
      </MessageState>
    );
  }

  return (
    <View style={styles.screen}>
      {/* Each of these has a canvas, and the app holds one at a time. */}
      {sharingDesignId ? (
        <ShareSheet
          designId={sharingDesignId}
          onFinish={() => setSharingDesignId(null)}
        />
      ) : (
        <ThumbnailRenderer designs={designs} />
      )}
      <View style={styles.opaqueLayer}>
        <ScreenHeader title={text.title}>
          {designs.length > 0 && (
            <Chip tone="plain" label={text.designCount(designs.length)} />
          )}
        </ScreenHeader>
        {isOffline && <OfflineBanner style={styles.banner} />}
        {renderContent()}
      </View>
      <ModulePickerSheet
        {...getSheetProps('modulePicker')}
        onSelect={module => closeSheet(() => startDesign(module))}
      />
      {selectedDesign && (
        <DesignSheets
          design={selectedDesign}
          onOpen={openDesign}
          onShare={setSharingDesignId}
          onFinish={() => setSelectedDesign(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  // Covers the canvas, which must be on screen to be captured.
  opaqueLayer: { flex: 1, backgroundColor: colors.background },
  banner: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
  },
  newButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.xl + spacing.xs,
  },
});
