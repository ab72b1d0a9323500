import { useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { shadows, sizes } from '../../theme';
import { strings } from '../../translations';

const text = strings.editor;

function ActionNotice({ action, ...noticeProps }) {
  return (
    <View style={styles.container}>
      <Notice {...noticeProps} style={styles.notice} />
      <IconButton isPlain {...action} style={styles.action} />
    </View>
  );
}

/** Messages that stay until they are resolved: a failed save, or a recovery from an older copy. */
export function EditorNotices({
  saver,
  wasRecovered = false,
  failureMessage = text.saveFailure.notice,
}) {
  const hasSaveFailed =
    useSyncExternalStore(saver.subscribe, saver.getStatus) === 'failed';
  const [isRecoveryVisible, setIsRecoveryVisible] = useState(wasRecovered);

  if (hasSaveFailed) {
    return (
      <ActionNotice
        tone="error"
        icon="alert-circle"
        message={failureMessage}
        action={{
          icon: 'refresh',
          label: strings.common.tryAgain,
          onPress: () => saver.save({ shouldUpload: true }),
        }}
      />
    );
  }
  return (
    isRecoveryVisible && (
      <ActionNotice
        icon="history"
        message={text.recovered}
        action={{
          icon: 'close',
          label: strings.common.close,
          onPress: () => setIsRecoveryVisible(false),
        }}
      />
    )
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: sizes.panelMaxWidth,
    alignSelf: 'center',
    justifyContent: 'center',
  },
  notice: { paddingRight: sizes.touchTarget, ...shadows.card },
  action: { position: 'absolute', right: 0 },
});
