import { v4 as createUuid } from 'uuid';

import { postRemix } from '../../api/sharing';
import { convertError } from '../designs/DesignError';

/**
 * Returns `createRemix(sourceId)`, which needs the network. It resolves with the new design once
 * that is in the index, and rejects with `ApiError` or `DesignError`.
 */
export function createRemixAction({ client, library, changes, loadData }) {
  // Kept until success, so that a retry after a lost reply makes no second copy.
  const bodiesBySourceId = new Map();

  return async function createRemix(sourceId) {
    await loadData();
    library.assertCanCreateDesign();
    if (!bodiesBySourceId.has(sourceId)) {
      bodiesBySourceId.set(sourceId, {
        mutationId: createUuid(),
        designId: createUuid(),
      });
    }
    const body = bodiesBySourceId.get(sourceId);
    const design = await postRemix(client, sourceId, body);
    await changes.receiveChange(design.id, { design }).catch(error => {
      throw convertError(error);
    });
    bodiesBySourceId.delete(sourceId);
    return design;
  };
}
