import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useUserServices } from './useUserServices';

/**
 * The local URI of the PNG at `apiPath`, or null until it has been downloaded. A failed download
 * is repeated when the connection returns or `reloadCount` changes.
 */
export function useCachedImageUri(apiPath, reloadCount = 0) {
  const images = useUserServices()?.images;
  const isOffline = useSelector(state => state.syncStatus.isOffline);
  const [loaded, setLoaded] = useState(null);
  // A recycled list cell must not show the picture of its previous path.
  const isCurrent =
    loaded?.apiPath === apiPath &&
    loaded?.images === images &&
    loaded?.reloadCount === reloadCount;
  const uri =
    (apiPath && images?.getLoadedUri(apiPath)) ||
    (isCurrent ? loaded.uri : null);

  useEffect(() => {
    if (uri || !apiPath || !images) {
      return undefined;
    }
    let isCancelled = false;
    images.loadImage(apiPath).then(
      loadedUri =>
        !isCancelled &&
        setLoaded({ apiPath, images, reloadCount, uri: loadedUri }),
      () => {},
    );
    return () => {
      isCancelled = true;
    };
  }, [apiPath, images, isOffline, reloadCount, uri]);

  return uri;
}
