// Hermes has no crypto.getRandomValues, which uuid needs. This import installs it.
import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { totalMemory } from 'expo-device';
import LinearGradient from 'react-native-linear-gradient';

import { getApiBaseUrl } from '../config/apiBaseUrl';
import { captureView } from './captureView';
import { createPushService } from './createPushService';
import { createSocket } from './createSocket';
import { fileSystem } from './fileSystem';
import { createNetwork } from './network';
import { shareFile } from './shareFile';
import { tokenStore } from './tokenStore';

/** The device services that the app receives through `usePlatform`. */
export function createNativePlatform() {
  const apiBaseUrl = getApiBaseUrl();
  return {
    apiBaseUrl,
    fileSystem,
    keyValueStore: AsyncStorage,
    tokenStore,
    network: createNetwork(apiBaseUrl),
    createSocket: token => createSocket(apiBaseUrl, token),
    device: { totalMemoryBytes: totalMemory },
    push: createPushService(AsyncStorage),
    shareFile,
    captureView,
    LinearGradient,
  };
}
