import { registerRootComponent } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createNativePlatform } from './src/platform/createNativePlatform';
import { App } from './src/App';

const platform = createNativePlatform();

function PhoneRoot() {
  return (
    <SafeAreaProvider>
      <App platform={platform} />
    </SafeAreaProvider>
  );
}

registerRootComponent(PhoneRoot);
