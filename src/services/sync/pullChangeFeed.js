import { isRefusal } from '../../api/ApiError';

/**
 * Applies each page of a change feed from `cursor`, and stores the next cursor after it. A refused
 * cursor restarts the feed.
 */
export async function pullChangeFeed({
  cursor,
  fetchPage,
  applyPage,
  writeCursor,
}) {
  let page = { nextCursor: cursor, hasMore: true };
  while (page.hasMore) {
    const pageCursor = page.nextCursor;
    page = await fetchPage(pageCursor).catch(error => {
      if (pageCursor !== null && isRefusal(error)) {
        return fetchPage(null);
      }
      throw error;
    });
    await applyPage(page);
    if (page.nextCursor !== pageCursor) {
      await writeCursor(page.nextCursor);
    }
  }
}
