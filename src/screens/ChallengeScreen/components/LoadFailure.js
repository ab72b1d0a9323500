import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { Button } from '../../../components/Button';
import { MessageState } from '../../../components/MessageState';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { colors } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.challenges.brief;

/** A challenge that does not exist leads to the list; any other `error` offers a retry. */
export function LoadFailure({ error, onRetry }) {
  const navigation = useNavigation();
  const isMissing = error.status === 404;
  const { title, message } = isMissing ? text.missing : text.error;

  return (
    <View style={styles.screen}>
      <ScreenHeader
        title={strings.challenges.title}
        onBack={navigation.goBack}
      />
      <MessageState
        image={error.isNetworkFailure ? images.offlineState : images.errorState}
        tint={colors.tints.orange}
        title={title}
        message={message}
      >
        {isMissing ? (
          <Button
            label={text.missing.action}
            icon="lightbulb-on"
            onPress={() => navigation.popTo('Tabs', { screen: 'Challenges' })}
          />
        ) : (
          <Button
            label={strings.common.tryAgain}
            icon="refresh"
            onPress={onRetry}
          />
        )}
      </MessageState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
