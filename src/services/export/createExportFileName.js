const MAX_STEM_LENGTH = 40;
const FALLBACK_STEM = 'design';

/** Joins the words of `title` with hyphens: valid on every file system, with no shell quoting. */
export function createFileStem(title) {
  const words = title
    .normalize('NFC')
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu);
  return Array.from((words ?? [FALLBACK_STEM]).join('-'))
    .slice(0, MAX_STEM_LENGTH)
    .join('')
    .replace(/-$/, '');
}

/** Such as "Moon-rocket-45mm.stl". The size suffix also rules out Windows' reserved names. */
export function createExportFileName(title, longestSideMm) {
  return `${createFileStem(title)}-${longestSideMm}mm.stl`;
}
