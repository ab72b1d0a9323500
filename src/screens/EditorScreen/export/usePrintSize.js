import { useState, useSyncExternalStore } from 'react';
import { clampNumber } from '../../../modeling/camera/orbitCamera';
import { MAX_EXPORT_SCALE, MIN_EXPORT_SCALE } from '../../../modeling/scene';
import { parseSizeMm, roundSizeMm } from '../../../services/export/printSize';

/**
 * The print size of a model with these bounds. A slider gesture or typed text is a draft, which is
 * shown at once and stored as `exportScale` only by `commitDraft`: one change per gesture.
 */
export function usePrintSize(document, { min, max }) {
  const exportScale = useSyncExternalStore(
    listener => document.subscribe(listener),
    () => document.exportScale,
  );
  /** @type {[{ text: string, isSliding?: boolean, wasRefused?: boolean } | null, Function]} */
  const [draft, setDraft] = useState(null);

  const extents = max.map((value, axis) => value - min[axis]);
  const longestExtent = Math.max(...extents);
  const storedSizeMm = roundSizeMm(longestExtent * exportScale);
  const draftSizeMm = draft && parseSizeMm(draft.text);
  const longestSideMm = draftSizeMm ?? storedSizeMm;

  function commitSize(sizeMm) {
    if (sizeMm !== storedSizeMm) {
      // A model over 1 m or under 0.1 mm long cannot reach every size.
      document.setExportScale(
        clampNumber(sizeMm / longestExtent, MIN_EXPORT_SCALE, MAX_EXPORT_SCALE),
      );
    }
    setDraft(null);
  }

  /** Returns false, and flags the draft, if its text is not a valid size. */
  function commitDraft() {
    if (draft && draftSizeMm === null) {
      setDraft({ ...draft, wasRefused: true });
      return false;
    }
    commitSize(longestSideMm);
    return true;
  }

  return {
    longestSideMm,
    sizeMm: extents.map(extent =>
      roundSizeMm((extent / longestExtent) * longestSideMm),
    ),
    // Feeding a gesture's values back into the native slider would make its thumb jump.
    sliderSizeMm: draft?.isSliding ? storedSizeMm : longestSideMm,
    text: draft?.text ?? String(storedSizeMm),
    isTextRefused: Boolean(draft?.wasRefused),
    setDraftText: text => setDraft({ text }),
    setDraftSize: sizeMm => setDraft({ text: String(sizeMm), isSliding: true }),
    commitDraft,
    commitSize,
  };
}
