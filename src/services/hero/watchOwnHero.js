import { getMeQueryKey } from '../../api/me';
import { selectCurrentUser, userReceived } from '../../state/currentUserSlice';
import { ownHeroChanged } from '../../state/ownHeroSlice';

const NO_SOURCE = { designId: null, sequence: 0, serverHero: null };

/** Returns the hero's design, its local scene file (0 if none) and the server's copy of it. */
function findHeroSource(services, user) {
  const designId = services.heroChoice.getPendingId() ?? user.heroDesignId;
  const design = services.getDesign(designId);
  const isDeleted = !design && services.getLoadState().hasPulled;
  if (!designId || isDeleted || design?.status === 'removed') {
    return NO_SOURCE;
  }
  return {
    designId,
    sequence: design?.sequence ?? 0,
    serverHero: designId === user.heroDesignId ? user.hero : null,
  };
}

/**
 * Keeps `state.ownHero` equal to the hero design as this device has it, so that a choice, a save
 * or a deletion shows before it has uploaded. Returns a stop function.
 */
export function watchOwnHero({ services, store, queryClient }) {
  const { userId, library, heroChoice } = services;
  let currentKey = null;

  async function readHero({ designId, sequence, serverHero }) {
    const stored =
      sequence > 0 ? await library.readScene(designId).catch(() => null) : null;
    return stored?.scene.module === 'character'
      ? { partIds: stored.scene.partIds, colors: stored.scene.colors }
      : serverHero;
  }

  async function updateOwnHero() {
    const user = selectCurrentUser(store.getState());
    if (user?.id !== userId || !services.getLoadState().isLoaded) {
      return;
    }
    const source = findHeroSource(services, user);
    const key = JSON.stringify(source);
    if (key !== currentKey) {
      currentKey = key;
      const hero = await readHero(source);
      if (key === currentKey) {
        store.dispatch(
          ownHeroChanged({ userId, designId: source.designId, hero }),
        );
      }
    }
  }

  async function handleReply({ user }) {
    if (user) {
      // A GET /me that started before the change would undo it on screen.
      await queryClient.cancelQueries({ queryKey: getMeQueryKey(userId) });
      store.dispatch(userReceived(user));
    }
  }

  const stopFunctions = [
    services.subscribe(updateOwnHero),
    store.subscribe(updateOwnHero),
    heroChoice.subscribeToReplies(handleReply),
  ];
  updateOwnHero();
  return () => {
    currentKey = null;
    stopFunctions.forEach(stopFunction => stopFunction());
  };
}
