import { colors } from '../../theme';

const QUEUED_STYLE = {
  tone: 'info',
  icon: 'clock-outline',
  chipIcon: 'clock-outline',
  tint: colors.tints.blue,
  color: colors.primary,
  isQueued: true,
};

/** The chip and the panel of each `ShareSummary.state`. */
const SHARE_STATE_STYLES = {
  draft: {
    tone: 'neutral',
    icon: 'lock-outline',
    tint: colors.tints.violet,
    color: colors.modules.shaper,
  },
  shared: {
    tone: 'success',
    icon: 'earth',
    chipIcon: 'earth',
    tint: colors.tints.green,
    color: colors.success,
  },
  hidden: {
    tone: 'neutral',
    icon: 'eye-off-outline',
    chipIcon: 'eye-off-outline',
    tint: colors.inset,
    color: colors.textSecondary,
  },
  removed: {
    tone: 'warning',
    icon: 'shield-outline',
    chipIcon: 'shield-outline',
    tint: colors.tints.yellow,
    color: colors.warningText,
  },
  waiting: QUEUED_STYLE,
  hiding: QUEUED_STYLE,
};

export function getShareStateStyle({ state, classId }) {
  const style = SHARE_STATE_STYLES[state];
  return state === 'shared' && classId
    ? { ...style, icon: 'school', chipIcon: 'school' }
    : style;
}
