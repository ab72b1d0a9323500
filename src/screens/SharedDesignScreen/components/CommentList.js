import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { colors, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { useComments } from '../hooks/useComments';
import { CommentRow } from './CommentRow';
import { DesignDetails } from './DesignDetails';
import { Column } from './DesignLayout';
import { CommentsSkeleton } from './DetailsSkeleton';

const text = strings.sharedDesign.comments;

function ListStatus({ comments, canComment }) {
  const { items, isLoading, error, hasMore, isLoadingMore } = comments;
  if (isLoading) {
    return <CommentsSkeleton />;
  }
  if (error) {
    return (
      <View style={styles.message}>
        <AppText style={styles.messageText}>{text.loadFailed}</AppText>
        <Button
          isCompact
          variant="secondary"
          label={strings.common.tryAgain}
          onPress={comments.refresh}
        />
      </View>
    );
  }
  if (hasMore) {
    return (
      <Button
        isCompact
        variant="secondary"
        label={text.loadMore}
        isLoading={isLoadingMore}
        onPress={comments.loadMore}
      />
    );
  }
  return items.length > 0 ? null : (
    <View style={styles.message}>
      <Icon name="chat-outline" size={30} color={colors.primary} />
      <AppText color={colors.textSecondary} style={styles.messageText}>
        {canComment ? text.empty : text.emptyReadOnly}
      </AppText>
    </View>
  );
}

/** The scrolling part of the screen: the details, then the comments. */
export function CommentList({ ref, design, onOpenOptions }) {
  const comments = useComments(design);
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const detailsHeightRef = useRef(0);

  useImperativeHandle(ref, () => ({
    showNewestComment: () =>
      // The list must first grow by the new row, or the offset is clamped to its old end.
      requestAnimationFrame(() =>
        listRef.current?.scrollToOffset({
          offset: detailsHeightRef.current,
          animated: !isMotionReduced,
        }),
      ),
  }));

  const header = (
    <Column>
      <View
        onLayout={event => {
          detailsHeightRef.current = event.nativeEvent.layout.height;
        }}
      >
        <DesignDetails design={design} />
      </View>
      <View
        accessible
        role="heading"
        aria-label={text.count(comments.count)}
        style={styles.heading}
      >
        <AppText variant="heading">{text.title}</AppText>
        <AppText variant="subheading" color={colors.textSecondary}>
          {comments.count}
        </AppText>
      </View>
    </Column>
  );

  return (
    <FlashList
      ref={listRef}
      data={comments.items}
      keyExtractor={comment => comment.id}
      renderItem={({ item }) => (
        <CommentRow
          comment={item}
          design={design}
          onOpenOptions={() => onOpenOptions(item)}
        />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        <Column style={styles.footer}>
          <ListStatus
            comments={comments}
            canComment={design.permissions.commentMode !== 'none'}
          />
        </Column>
      }
      onEndReached={comments.loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  footer: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  messageText: { flex: 1 },
});
