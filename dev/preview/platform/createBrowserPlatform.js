import { createSocket } from '../../../src/platform/createSocket';
import { FakePushService } from '../../fakes/FakePushService';
import { BrowserLinearGradient } from './BrowserLinearGradient';
import { createBrowserFileSystem } from './createBrowserFileSystem';

const TOKEN_KEY = 'preview/token';
const BYTES_PER_GIBIBYTE = 2 ** 30;
const DEFAULT_MEMORY_GIBIBYTES = 8;

const keyValueStore = {
  getAllKeys: async () => Object.keys(localStorage),
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

const tokenStore = {
  readToken: () => keyValueStore.getItem(TOKEN_KEY),
  writeToken: token => keyValueStore.setItem(TOKEN_KEY, token),
  clearToken: () => keyValueStore.removeItem(TOKEN_KEY),
};

function subscribeToNetwork(listener) {
  const controller = new AbortController();
  const reportStatus = () => listener(navigator.onLine);
  window.addEventListener('online', reportStatus, {
    signal: controller.signal,
  });
  window.addEventListener('offline', reportStatus, {
    signal: controller.signal,
  });
  reportStatus();
  return () => controller.abort();
}

async function captureView(viewRef, { sizePx }) {
  const target = new OffscreenCanvas(sizePx, sizePx);
  target
    .getContext('2d')
    .drawImage(viewRef.current.querySelector('canvas'), 0, 0, sizePx, sizePx);
  const blob = await target.convertToBlob({ type: 'image/png' });
  return new Uint8Array(await blob.arrayBuffer());
}

/** The device services of `createNativePlatform`, on browser APIs. A shared file is downloaded. */
export function createBrowserPlatform({ apiBaseUrl }) {
  const fileSystem = createBrowserFileSystem();

  async function shareFile({ path, fileName, mimeType }) {
    const file = await fileSystem.createUploadPart(path, {
      name: fileName,
      type: mimeType,
    });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = fileName;
    link.click();
    return 'shared';
  }

  return {
    apiBaseUrl,
    fileSystem,
    keyValueStore,
    tokenStore,
    network: { subscribe: subscribeToNetwork },
    createSocket: token => createSocket(apiBaseUrl, token),
    device: {
      totalMemoryBytes:
        (navigator.deviceMemory ?? DEFAULT_MEMORY_GIBIBYTES) *
        BYTES_PER_GIBIBYTE,
    },
    push: new FakePushService(),
    shareFile,
    captureView,
    LinearGradient: BrowserLinearGradient,
  };
}
