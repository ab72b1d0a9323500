import { createErrorReply } from './createErrorReply';

export function createFakeHeroRoutes(database) {
  return {
    'PUT /me/hero': ({ user, body: { designId } }) => {
      const design = database.getDesign(designId);
      if (!design) {
        return createErrorReply(404, 'not_found');
      }
      const { partIds, colors } = JSON.parse(
        database.media.get(design.sceneFileKey).bytes,
      );
      return {
        body: database.addUser({
          ...user,
          heroDesignId: designId,
          hero: { partIds, colors },
        }),
      };
    },
  };
}
