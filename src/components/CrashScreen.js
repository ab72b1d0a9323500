import { images } from '../assets';
import { strings } from '../translations';
import { Button } from './Button';
import { MessageState } from './MessageState';

/** Replaces the screens after a render error. An open editor saves as it unmounts. */
export function CrashScreen({ resetErrorBoundary }) {
  const { title, message } = strings.common.crash;
  return (
    <MessageState image={images.errorState} title={title} message={message}>
      <Button
        label={strings.common.tryAgain}
        icon="refresh"
        onPress={() => resetErrorBoundary()}
      />
    </MessageState>
  );
}
