import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { strings } from '../../../translations';

const text = strings.mazeRun.upload;

/** Explains why a run is not on the leaderboard. It is empty while the run is sending or accepted. */
export function UploadNotice({ upload: { status, userMessage }, onRetry }) {
  if (status === 'refused') {
    return (
      <Notice tone="error" icon="alert-circle-outline" message={userMessage} />
    );
  }
  if (status !== 'waiting' && status !== 'unsaved') {
    return null;
  }
  return (
    <>
      <Notice
        tone={status === 'unsaved' ? 'error' : 'warning'}
        icon="cloud-off-outline"
        message={text[status]}
      />
      <Button
        isCompact
        variant="secondary"
        icon="refresh"
        label={text.retry}
        onPress={onRetry}
      />
    </>
  );
}
