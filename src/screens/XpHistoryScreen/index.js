import { StyleSheet, View } from 'react-native';
import { images } from '../../assets';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { MessageState } from '../../components/MessageState';
import { RetryState } from '../../components/RetryState';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useXpHistory } from '../../hooks/useXpHistory';
import { colors } from '../../theme';
import { strings } from '../../translations';
import {
  HistoryColumn,
  HistoryList,
  HistorySkeleton,
} from './components/HistoryList';

const text = strings.progress.history;

export function XpHistoryScreen({ navigation }) {
  const user = useCurrentUser();
  const { isOffline, pendingXp } = useSyncStatus();
  const history = useXpHistory();
  const openChallenges = () =>
    navigation.popTo('Tabs', { screen: 'Challenges' });

  function renderContent() {
    if (history.items.length > 0) {
      return (
        <HistoryList
          history={history}
          isOffline={isOffline}
          onFindChallenge={openChallenges}
        />
      );
    }
    if (history.isLoading) {
      return <HistorySkeleton />;
    }
    if (history.error) {
      return (
        <RetryState
          title={text.error.title}
          message={isOffline ? text.error.offlineMessage : text.error.message}
          onRetry={history.refresh}
        />
      );
    }
    return (
      <MessageState
        image={images.emptyWorkshop}
        tint={colors.tints.yellow}
        title={text.empty.title}
        message={text.empty.message}
      >
        <Button
          label={strings.progress.findChallenge}
          icon="lightbulb-on"
          onPress={openChallenges}
        />
      </MessageState>
    );
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader title={text.title} onBack={navigation.goBack}>
        <Chip tone="xp" label={strings.progress.xp(user.xp)} />
      </ScreenHeader>
      {(isOffline || pendingXp > 0) && (
        <HistoryColumn>
          {isOffline && <OfflineBanner />}
          {pendingXp > 0 && (
            <Notice
              tone="info"
              icon="cloud-upload-outline"
              title={strings.progress.pendingXp(pendingXp)}
              message={text.pendingMessage}
            />
          )}
        </HistoryColumn>
      )}
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
