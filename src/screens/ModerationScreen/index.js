import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getModerationQueueQuery } from '../../api/moderation';
import { images } from '../../assets';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { MessageState } from '../../components/MessageState';
import { PagedList } from '../../components/PagedList';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useUserServices } from '../../hooks/useUserServices';
import { useWaitingCount } from '../../hooks/useWaitingCount';
import { colors } from '../../theme';
import { strings } from '../../translations';
import { QueueCard, QueueCardSkeleton } from './components/QueueCard';
import { ReportedContent } from './components/ReportedContent';
import { useDecisions } from './useDecisions';
import { useIsListShifting } from './useIsListShifting';

const text = strings.moderation;

export function ModerationScreen({ navigation }) {
  const queue = usePagedQuery(
    getModerationQueueQuery(useUserServices()),
    'items',
  );
  const waitingCount = useWaitingCount();
  const { isOffline } = useSyncStatus();
  const { sendDecision, pendingDecision } = useDecisions();
  const isShifting = useIsListShifting(queue.items);
  // The item is kept here, because a live update may take it out of the queue meanwhile.
  const [removal, setRemoval] = useState(null);

  function renderItem({ item }) {
    return (
      <QueueCard
        item={item}
        pendingAction={
          pendingDecision?.item.reportId === item.reportId &&
          pendingDecision.action
        }
        isOffline={isOffline}
        isLocked={isShifting || pendingDecision !== null}
        onView={() =>
          navigation.navigate('ReportedDesign', { design: item.design })
        }
        onOpenAuthor={() =>
          navigation.navigate('AdminAccount', { userId: item.author.id })
        }
        onDismiss={() => sendDecision(item, 'dismiss')}
        onRemove={() => setRemoval({ item, isVisible: true })}
      />
    );
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader title={text.title} onBack={navigation.goBack}>
        {waitingCount > 0 && (
          <Chip tone="plain" label={text.waitingCount(waitingCount)} />
        )}
      </ScreenHeader>
      <PagedList
        testID="moderation-queue"
        list={queue}
        text={text}
        keyExtractor={({ targetType, targetId }) => `${targetType}/${targetId}`}
        getItemType={({ targetType }) => targetType}
        renderItem={renderItem}
        maintainVisibleContentPosition={{ disabled: true }}
        skeleton={
          <>
            <QueueCardSkeleton />
            <QueueCardSkeleton />
            <QueueCardSkeleton />
          </>
        }
        emptyState={
          <MessageState
            image={images.allClear}
            tint={colors.tints.green}
            title={text.empty.title}
            message={text.empty.message}
          >
            <Button
              icon="image-multiple"
              label={text.empty.action}
              onPress={() => navigation.popTo('Tabs', { screen: 'Gallery' })}
            />
          </MessageState>
        }
      />
      {removal && (
        <ConfirmSheet
          isVisible={removal.isVisible}
          text={text.confirmRemove(removal.item.targetType)}
          confirmIcon="trash-can-outline"
          onClose={() => setRemoval({ ...removal, isVisible: false })}
          onConfirm={() => sendDecision(removal.item, 'remove')}
        >
          <ReportedContent item={removal.item} />
        </ConfirmSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
