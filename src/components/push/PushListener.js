import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect, useState } from 'react';
import { celebrationHolds } from '../../hooks/useCelebrationHold';
import { useUserServices } from '../../hooks/useUserServices';
import { usePlatform } from '../../platform/PlatformContext';
import { openTarget } from '../../services/notifications/notificationTargets';
import { startPushDelivery } from '../../services/push/startPushDelivery';
import { SessionContext } from '../../state/SessionContext';
import { strings } from '../../translations';
import { showToast } from '../toast';
import { usePushOptIn } from './usePushOptIn';

const WORK_ROUTE_NAMES = ['Editor', 'MazeBuilder', 'MazeRun'];

const hasOpenWork = navigation =>
  navigation.isReady() &&
  navigation
    .getRootState()
    .routes.some(({ name }) => WORK_ROUTE_NAMES.includes(name));

function usePushDelivery(push, services, isPaused) {
  const { realtime } = useContext(SessionContext);
  const { isEnabled, setHasOptedIn } = usePushOptIn();

  useEffect(() => {
    if (isEnabled && !isPaused) {
      const onRevoked = () => setHasOptedIn(false);
      return startPushDelivery({ push, realtime, services, onRevoked });
    }
    // Also removes what an earlier run of the app displayed.
    push.setEnabled(false);
  }, [push, realtime, services, isEnabled, isPaused, setHasOptedIn]);
}

/** Opens a tapped message's target once no sheet, editor or identity check is open. */
function useMessageHandling(push, userId) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isHeld = celebrationHolds.useIsHeld();
  const [pressedMessage, setPressedMessage] = useState(null);

  useEffect(() => {
    const unsubscribe = push.onMessage(({ message, isPressed }) => {
      if (message.userId !== userId) {
        return;
      }
      queryClient.invalidateQueries({ queryKey: [userId, 'notifications'] });
      if (isPressed) {
        setPressedMessage(message);
        if (hasOpenWork(navigation)) {
          showToast({ message: strings.settings.push.deferred });
        }
      }
    });
    return () => {
      unsubscribe();
      setPressedMessage(null);
    };
  }, [push, userId, queryClient, navigation]);

  useEffect(() => {
    if (!userId || pressedMessage?.userId !== userId || isHeld) {
      return;
    }
    let hasOpened = false;
    function openWhenIdle() {
      if (!hasOpened && navigation.isReady() && !hasOpenWork(navigation)) {
        hasOpened = true;
        setPressedMessage(null);
        openTarget(navigation, pressedMessage.target);
      }
    }
    openWhenIdle();
    return navigation.addListener('state', openWhenIdle);
  }, [pressedMessage, userId, isHeld, navigation]);
}

/** Connects `platform.push` to the signed-in user. Render it beside the root navigator. */
export function PushListener({ isPaused = false }) {
  const { push } = usePlatform();
  const services = useUserServices();
  usePushDelivery(push, services, isPaused);
  useMessageHandling(push, services?.userId);
  return null;
}
