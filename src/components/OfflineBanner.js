import { strings } from '../translations';
import { Notice } from './Notice';

export function OfflineBanner({ style }) {
  return (
    <Notice
      icon="cloud-off-outline"
      title={strings.common.offlineTitle}
      message={strings.common.offlineMessage}
      style={style}
    />
  );
}
