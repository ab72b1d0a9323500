import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import playerWasm from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import { Asset } from 'expo-asset';

/** Lottie's browser player loads its WebAssembly from a CDN unless it is given a local copy. */
export function configureLottie() {
  setWasmUrl(Asset.fromModule(playerWasm).uri);
}
