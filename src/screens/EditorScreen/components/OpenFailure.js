import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { images } from '../../../assets';
import { Button } from '../../../components/Button';
import { MessageState } from '../../../components/MessageState';
import { colors } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.editor.openFailure;

/** Reading the same file again cannot fix these. */
const PERMANENT_ERROR_CODES = [
  'design_not_found',
  'scene_invalid',
  'scene_too_large',
  'scene_version_unsupported',
];

export function OpenFailure({ errorCode, onRetry }) {
  const navigation = useNavigation();
  const { title, message } = text[errorCode] ?? text.unknown;
  const canRetry = !PERMANENT_ERROR_CODES.includes(errorCode);

  return (
    <SafeAreaView style={styles.screen}>
      <MessageState
        image={
          errorCode === 'scene_unavailable'
            ? images.offlineState
            : images.errorState
        }
        tint={colors.card}
        title={title}
        message={message}
      >
        {canRetry && (
          <Button
            icon="refresh"
            label={strings.common.tryAgain}
            onPress={onRetry}
          />
        )}
        <Button
          variant={canRetry ? 'secondary' : 'primary'}
          icon="arrow-left"
          label={text.back}
          onPress={navigation.goBack}
        />
      </MessageState>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
