import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { TopButtons } from '../../components/gallery/TopButtons';
import { colors } from '../../theme';
import { CommentBar } from './components/CommentBar';
import { CommentList } from './components/CommentList';
import { CommentSheet } from './components/CommentSheet';
import { ContentSheets } from './components/ContentSheets';
import { DesignFailure } from './components/DesignFailure';
import { DesignLayout, useSidePanelWidth } from './components/DesignLayout';
import { DetailsSkeleton } from './components/DetailsSkeleton';
import { usePostComment } from './hooks/usePostComment';
import { useSharedDesign } from './hooks/useSharedDesign';
import { useSheets } from './hooks/useSheets';

export function SharedDesignScreen({ navigation, route }) {
  const { designId } = route.params;

  // From iOS 26 a swipe anywhere goes back by default, which would take every turn to the right.
  useLayoutEffect(
    () => navigation.setOptions({ fullScreenGestureEnabled: false }),
    [navigation],
  );

  return <SharedDesign key={designId} designId={designId} />;
}

function SharedDesign({ designId }) {
  const { design, isUnavailable, error, refresh } = useSharedDesign(designId);
  const sheets = useSheets({ isDesignUnavailable: isUnavailable });
  const sidePanelWidth = useSidePanelWidth();
  const listRef = useRef(null);
  const postComment = usePostComment(designId, () =>
    listRef.current?.showNewestComment(),
  );

  function renderPanel() {
    if (!design) {
      return <DetailsSkeleton />;
    }
    return (
      <>
        <CommentList
          ref={listRef}
          design={design}
          onOpenOptions={comment =>
            sheets.openSheet('options', { design, comment })
          }
        />
        <CommentBar
          commentMode={design.permissions.commentMode}
          postComment={postComment}
          onWrite={() => sheets.openSheet('comment')}
        />
      </>
    );
  }

  // The sheets outlive the design, because iOS must not unmount a visible modal.
  return (
    <View style={styles.screen}>
      {isUnavailable || error ? (
        <DesignFailure
          isUnavailable={isUnavailable}
          error={error}
          onRetry={refresh}
        />
      ) : (
        <DesignLayout designId={designId} design={design}>
          {renderPanel()}
        </DesignLayout>
      )}
      <TopButtons
        permissions={design?.permissions}
        rightInset={sidePanelWidth}
        onOpenOptions={() => sheets.openSheet('options', { design })}
      />
      <CommentSheet
        {...sheets.getSheetProps('comment')}
        designId={designId}
        postComment={postComment}
      />
      {sheets.subject && <ContentSheets sheets={sheets} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.card },
});
