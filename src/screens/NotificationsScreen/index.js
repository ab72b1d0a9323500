import { StyleSheet, View } from 'react-native';
import { images } from '../../assets';
import { Button } from '../../components/Button';
import { MessageState } from '../../components/MessageState';
import { PagedList } from '../../components/PagedList';
import { ScreenHeader } from '../../components/ScreenHeader';
import {
  getNotificationTarget,
  openTarget,
} from '../../services/notifications/notificationTargets';
import { strings } from '../../translations';
import {
  NotificationRow,
  NotificationRowSkeleton,
} from './components/NotificationRow';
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

  function getPressHandler(notification) {
    const target = getNotificationTarget(notification);
    return target ? () => openTarget(navigation, target) : undefined;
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
