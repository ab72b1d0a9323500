import { useSyncStatus } from '../../hooks/useSyncStatus';
import { strings } from '../../translations';
import { Notice } from '../Notice';

/** Renders nothing while the device is online. */
export function OnlineOnlyNotice() {
  const { isOffline } = useSyncStatus();
  return isOffline ? (
    <Notice
      icon="cloud-off-outline"
      title={strings.common.offlineTitle}
      message={strings.privacy.offline}
    />
  ) : null;
}
