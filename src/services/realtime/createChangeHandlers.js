/** What each type of `change` event refreshes. Events carry no content, only a type and an id. */
export function createChangeHandlers({ services, invalidateKey }) {
  const invalidate = (...key) => invalidateKey([services.userId, ...key]);
  return {
    notification: () => invalidate('notifications'),
    moderation: () => invalidate('moderation'),
    design(designId) {
      invalidate('gallery', 'detail', designId);
      invalidate('gallery', 'comments', designId);
    },
    gallery() {
      invalidate('gallery', 'list');
      invalidate('gallery', 'maker');
    },
    own_design: () => services.requestPull(),
  };
}
