import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { RemoteImage } from '../RemoteImage';
import { OrbitView } from './OrbitView';
import { useSharedScene } from './useSharedScene';
import { ViewerStatus } from './ViewerStatus';

const NO_INSETS = { top: 0, bottom: 0 };

/**
 * A shared scene that can be turned and zoomed. It fills its parent, and shows `thumbnailPath`
 * while it has no canvas. It takes every touch, so place it beside a scroll view and not in one.
 *
 * @param {{ top: number, bottom: number }} [props.insets] Heights that other views cover.
 */
export function DesignViewer({ scenePath, thumbnailPath, insets = NO_INSETS }) {
  const { model, error, canRetry, retry } = useSharedScene(scenePath);
  const isFocused = useIsFocused();
  const [drawnModel, setDrawnModel] = useState(null);
  const isDrawn = isFocused && model !== null && drawnModel === model;

  return (
    <View style={StyleSheet.absoluteFill}>
      {!isDrawn && (
        <View style={[styles.visibleArea, insets]}>
          <RemoteImage
            path={thumbnailPath}
            testID="viewer-thumbnail"
            style={styles.thumbnail}
          />
        </View>
      )}
      {model ? (
        <OrbitView
          key={scenePath}
          model={model}
          insets={insets}
          onCreated={() => setDrawnModel(model)}
        />
      ) : (
        <View style={[styles.status, { bottom: insets.bottom + spacing.sm }]}>
          <ViewerStatus error={error} onRetry={canRetry ? retry : null} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  visibleArea: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'center',
  },
  // About the size at which the camera frames the model.
  thumbnail: { width: '100%', height: '90%' },
  status: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
  },
});
