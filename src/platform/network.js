import NetInfo from '@react-native-community/netinfo';

// A captive portal answers 200 too, but with HTML.
async function isHealthResponse(response) {
  return (
    response.ok &&
    (response.headers.get('content-type') ?? '').includes('application/json')
  );
}

/** Reports whether the API can be reached, rather than whether Google can. */
export function createNetwork(apiBaseUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: isHealthResponse,
    // Otherwise Android's own verdict replaces the request, and school filters often fail it.
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      let lastReported = null;
      // NetInfo also reports changes of signal strength, and null while a check is running.
      return NetInfo.addEventListener(({ isInternetReachable }) => {
        if (
          typeof isInternetReachable === 'boolean' &&
          isInternetReachable !== lastReported
        ) {
          lastReported = isInternetReachable;
          listener(isInternetReachable);
        }
      });
    },
  };
}
