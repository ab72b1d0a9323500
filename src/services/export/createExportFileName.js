const MAX_STEM_LENGTH = 40;
const FALLBACK_STEM = 'design';

/**
 * Returns a name that is valid on every file system and needs no shell quoting, such as
 * "Moon-rocket-45mm.stl". The size suffix also rules out Windows' reserved names.
 */
export function createExportFileName(title, longestSideMm) {
  const words = title
    .normalize('NFC')
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu);
  const stem = Array.from((words ?? [FALLBACK_STEM]).join('-'))
    .slice(0, MAX_STEM_LENGTH)
    .join('')
    .replace(/-$/, '');
  return `${stem}-${longestSideMm}mm.stl`;
}
