/** Formats `timeMs` as "1:02.4". It rounds down, to `fractionDigitCount` (1 to 3) decimals. */
export function formatRunTime(timeMs, fractionDigitCount = 1) {
  const minutes = Math.floor(timeMs / 60000);
  const seconds = String(Math.floor(timeMs / 1000) % 60).padStart(2, '0');
  const fraction = String(Math.floor(timeMs % 1000))
    .padStart(3, '0')
    .slice(0, fractionDigitCount);
  return `${minutes}:${seconds}.${fraction}`;
}
