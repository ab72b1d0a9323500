import { createErrorReply } from './createErrorReply';

/** The owner's sharing routes, and remixing. */
export function createFakeSharingRoutes(database) {
  function updateDesign({ user, params: { id } }, getChanges) {
    const stored = database.getDesign(id);
    if (!stored) {
      return createErrorReply(404, 'not_found', "We couldn't find that.");
    }
    const design = { ...stored, ...getChanges(stored) };
    return { body: { design: database.putDesign(user.id, id, design) } };
  }

  const setStatus = status => request =>
    updateDesign(request, ({ share }) => share && { status });

  return {
    'PUT /designs/{id}/share': request => {
      const { title, description, tags, visibility, allowRemix } = request.body;
      return updateDesign(request, () => ({
        status: 'shared',
        share: {
          title,
          description,
          tags,
          visibility,
          classId: request.body.classId ?? null,
          allowRemix,
          sharedAt: new Date().toISOString(),
          hasUnsharedChanges: false,
          canUnhide: true,
        },
      }));
    },
    'POST /designs/{id}/hide': setStatus('hidden'),
    'POST /designs/{id}/unhide': setStatus('shared'),

    'POST /gallery/{id}/remix': ({ user, params, body: { designId } }) => {
      const source = database.getDesign(params.id);
      if (!source) {
        return createErrorReply(404, 'not_found', "We couldn't find that.");
      }
      const design = database.putDesign(user.id, designId, {
        ...source,
        id: designId,
        status: 'draft',
        revision: 1,
        remixOfId: source.id,
        share: null,
      });
      return { body: { design } };
    },
  };
}
