import { useState } from 'react';
import { Image, View } from 'react-native';
import { useCachedImageUri } from '../hooks/useCachedImageUri';
import { useUserServices } from '../hooks/useUserServices';

/**
 * A picture from the API, cached on the device. Until it is there, a view with the same `style`
 * holds `fallback`. It is decorative unless it has a `label`.
 */
export function RemoteImage({
  path,
  style,
  label,
  fallback = null,
  resizeMode = 'contain',
  testID,
}) {
  const images = useUserServices()?.images;
  const [reloadedPath, setReloadedPath] = useState(null);
  const isReloaded = reloadedPath === path;
  const uri = useCachedImageUri(path, isReloaded ? 1 : 0);

  // The system may have emptied the cache directory while the app was running.
  async function reloadImage() {
    if (!isReloaded) {
      await Promise.allSettled([images?.removeImage(path)]);
      setReloadedPath(path);
    }
  }

  if (!uri) {
    return <View style={style}>{fallback}</View>;
  }
  return (
    <Image
      key={uri}
      source={{ uri }}
      style={style}
      resizeMode={resizeMode}
      accessible={Boolean(label)}
      aria-label={label}
      aria-hidden={!label}
      onError={reloadImage}
      testID={testID}
    />
  );
}
