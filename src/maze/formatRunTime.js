/** Formats `timeMs` as minutes, seconds and truncated tenths, such as `0:12.4`. */
export function formatRunTime(timeMs) {
  const tenths = Math.floor(timeMs / 100);
  const seconds = String(Math.floor(tenths / 10) % 60).padStart(2, '0');
  return `${Math.floor(tenths / 600)}:${seconds}.${tenths % 10}`;
}
