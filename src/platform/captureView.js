import { toByteArray } from 'base64-js';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/**
 * Captures a square view, including a GL view inside it, as PNG bytes.
 * view-shot copies expo-gl's TextureView on Android, and snapshots the
 * composited layers on iOS.
 */
export async function captureView(viewRef, { sizePx }) {
  // view-shot takes pixels on Android and points on iOS.
  const size = Platform.OS === 'ios' ? sizePx / PixelRatio.get() : sizePx;
  const base64 = await captureRef(viewRef, {
    format: 'png',
    result: 'base64',
    width: size,
    height: size,
  });
  return toByteArray(base64);
}
