/** Material Design icon names, by design module. */
export const MODULE_ICONS = {
  blocker: 'cube',
  shaper: 'shape',
  character: 'emoticon-happy',
};
