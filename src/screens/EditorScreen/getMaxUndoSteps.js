import {
  DEFAULT_MAX_UNDO_STEPS,
  LOW_MEMORY_MAX_UNDO_STEPS,
} from '../../modeling/History';

/** A phone sold with 3 GB reports slightly less, so this selects those with 2 GB or less. */
const LOW_MEMORY_BYTES = 2.5 * 1024 ** 3;

export function getMaxUndoSteps(totalMemoryBytes) {
  return totalMemoryBytes < LOW_MEMORY_BYTES
    ? LOW_MEMORY_MAX_UNDO_STEPS
    : DEFAULT_MAX_UNDO_STEPS;
}
