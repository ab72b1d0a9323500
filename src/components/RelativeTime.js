import { useRelativeTime } from '../hooks/useRelativeTime';
import { colors } from '../theme';
import { AppText } from './AppText';

/** A caption such as "5 minutes ago", which stays current. */
export function RelativeTime({ timestamp, style }) {
  return (
    <AppText variant="caption" color={colors.textSecondary} style={style}>
      {useRelativeTime(timestamp)}
    </AppText>
  );
}
