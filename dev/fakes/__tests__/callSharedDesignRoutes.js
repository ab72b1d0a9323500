import { randomUUID } from 'node:crypto';

import {
  deleteComment,
  fetchComments,
  putComment,
} from '../../../src/api/comments';
import { sendFeatured } from '../../../src/api/featured';
import { fetchSharedDesign } from '../../../src/api/gallery';
import {
  blockMaker,
  createReport,
  fetchBlockedMakers,
  unblockMaker,
} from '../../../src/api/safety';

export async function callSharedDesignRoutes(client, database) {
  const { id, author } = database.addCard();
  const commentId = randomUUID();
  const design = await fetchSharedDesign(client, id);
  await putComment(client, id, commentId, { body: 'Lovely fins' });
  await putComment(client, id, randomUUID(), { presetId: 'love_it' });
  await fetchComments(client, id, null);
  await deleteComment(client, id, commentId);
  await sendFeatured(client, design, true);
  await sendFeatured(client, design, false);
  await createReport(client, {
    targetType: 'comment',
    targetId: database.addComment().id,
    reason: 'personal_info',
  });
  await blockMaker(client, author.id);
  await fetchBlockedMakers(client, null);
  await unblockMaker(client, author.id);
}
