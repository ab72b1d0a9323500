import { QueryClient } from '@tanstack/react-query';

import { createFakeApi } from '../../../../dev/fakes/createFakeApi';
import { createApiClient } from '../../../api/client';
import { getGalleryListQuery } from '../../../api/gallery';

/** A query client and the services that gallery queries need, on a fake API. */
export function setUpGallery() {
  const fakeApi = createFakeApi();
  const { id: userId } = fakeApi.database.addUser();
  const token = fakeApi.database.addToken(userId);
  const client = createApiClient({ platform: fakeApi, getToken: () => token });
  const services = { userId, client };
  const queryClient = new QueryClient();
  const getListQuery = tab => getGalleryListQuery(services, { tab });

  return {
    fakeApi,
    services,
    queryClient,
    getListQuery,
    fetchList: tab => queryClient.fetchQuery(getListQuery(tab)),
    getCards: tab =>
      queryClient.getQueryData(getListQuery(tab).queryKey).designs,
  };
}

/**
 * Delays the next request of `operation` until the returned function is called. The server handles
 * it on arrival if `isHandledEarly`, and otherwise on release.
 */
export function holdRequest(fakeApi, operation, { isHandledEarly } = {}) {
  let release;
  const released = new Promise(resolve => {
    release = resolve;
  });
  fakeApi.overrideOnce(operation, async (request, runRoute) => {
    const earlyReply = isHandledEarly && JSON.stringify(runRoute());
    await released;
    return earlyReply ? JSON.parse(earlyReply) : runRoute();
  });
  return release;
}
