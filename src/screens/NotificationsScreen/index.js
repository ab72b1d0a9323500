import { StyleSheet, View } from 'react-native';
import { images } from '../../assets';
import { Button } from '../../components/Button';
import { MessageState } from '../../components/MessageState';
import { PagedList } from '../../components/PagedList';
import { ScreenHeader } from '../../components/ScreenHeader';
import { strings } from '../../translations';
import {
  NotificationRow,
  NotificationRowSkeleton,
} from './components/NotificationRow';
import { isModeratedComment } from './describeNotification';
import { useNotificationList } from './useNotificationList';
import { useReadMarking } from './useReadMarking';

const text = strings.notifications;
const SKELETON_ROW_COUNT = 6;
const VIEWABILITY_CONFIG = {
  itemVisiblePercentThreshold: 50,
  minimumViewTime: 300,
};
// A new row appears at the top of a list that is not scrolled, and otherwise moves nothing.
const CONTENT_POSITION = { autoscrollToTopThreshold: 40 };

function NotificationListSkeleton() {
  return Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
    <NotificationRowSkeleton key={index} />
  ));
}

export function NotificationsScreen({ navigation }) {
  const list = useNotificationList();
  const { isNew, handleViewableItemsChanged } = useReadMarking(list.items);
  const openWorkshop = () => navigation.popTo('Tabs', { screen: 'Workshop' });

  /** The user's own design is in the Workshop once it has left the gallery. */
  function getPressHandler(notification) {
    const { type, designId, classId, challenge, maze } = notification;
    if (notification.competition) {
      const competitionId = notification.competition.id;
      return () => navigation.navigate('Competition', { competitionId });
    }
    if (challenge) {
      return () =>
        navigation.navigate('Challenge', { challengeId: challenge.id });
    }
    if (
      ['student_joined', 'student_joined_elsewhere', 'join_requested'].includes(
        type,
      )
    ) {
      return () => navigation.navigate('Class', { classId });
    }
    if (type === 'join_approved') {
      return () =>
        navigation.popTo('Tabs', {
          screen: 'Gallery',
          params: { tab: 'class' },
        });
    }
    if (type === 'friend_request' || type === 'friend_accepted') {
      return () => navigation.navigate('Friends');
    }
    if (maze) {
      const tab = type.startsWith('maze_challenge') ? 'challenges' : 'mine';
      return () =>
        navigation.popTo('Tabs', { screen: 'Games', params: { tab } });
    }
    if (designId) {
      return () => navigation.navigate('SharedDesign', { designId });
    }
    return isModeratedComment(notification) ? undefined : openWorkshop;
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader title={text.title} onBack={navigation.goBack} />
      <PagedList
        testID="notification-list"
        list={list}
        text={text}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <NotificationRow
            notification={item}
            isNew={isNew(item)}
            onPress={getPressHandler(item)}
          />
        )}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChanged}
        maintainVisibleContentPosition={CONTENT_POSITION}
        skeleton={<NotificationListSkeleton />}
        emptyState={
          <MessageState
            image={images.emptyNotifications}
            title={text.empty.title}
            message={text.empty.message}
          >
            <Button
              icon="hammer-wrench"
              label={text.empty.action}
              onPress={openWorkshop}
            />
          </MessageState>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
