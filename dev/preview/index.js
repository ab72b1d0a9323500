import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { DataProvider } from '../../src/state/DataProvider';
import accounts from '../seed/accounts.json';
import { configureLottie } from './configureLottie';
import { emulateTwoFingerGestures } from './emulateTwoFingerGestures';
import { createBrowserPlatform } from './platform/createBrowserPlatform';
import { SignInAndReload } from './SignInAndReload';

// The status bar and home indicator that the frame page draws over the app.
const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** The configured address is the LAN one, for phones; the browser uses the page's own host. */
function getApiBaseUrl() {
  const explicitUrl = new URLSearchParams(location.search).get('apiUrl');
  if (explicitUrl) {
    return explicitUrl;
  }
  const url = new URL(process.env.EXPO_PUBLIC_API_URL);
  url.hostname = location.hostname;
  return url.origin;
}

const platform = createBrowserPlatform({ apiBaseUrl: getApiBaseUrl() });

function PreviewRoot() {
  // The native projects link this font; a browser has to load it.
  const [isIconFontLoaded] = useFonts({ MaterialDesignIcons: iconFont });
  const [credentials, setCredentials] = useState(null);

  useEffect(() => {
    window.shapeshorePreview = {
      accounts,
      push: platform.push,
      signIn: setCredentials,
    };
    window.frameElement?.dispatchEvent(new Event('previewready'));
  }, []);

  if (credentials) {
    return (
      <DataProvider platform={platform}>
        <SignInAndReload credentials={credentials} />
      </DataProvider>
    );
  }
  return (
    <SafeAreaInsetsContext.Provider value={PHONE_INSETS}>
      {isIconFontLoaded && <App platform={platform} />}
    </SafeAreaInsetsContext.Provider>
  );
}

configureLottie();
emulateTwoFingerGestures();
registerRootComponent(PreviewRoot);
