import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOrbitCamera } from '../../../components/viewport/useOrbitCamera';
import { sizes, spacing } from '../../../theme';

/** The part of the work area's top right corner that the view cube covers. */
const VIEW_CUBE_SIZE_PT = 112;

/** A phone's sheet is attached to the bottom edge; a tablet's is centred. */
function getCoveredHeight(size, sheetHeight) {
  return size.width < sizes.tabletMinWidth
    ? sheetHeight
    : (size.height + sheetHeight) / 2;
}

/**
 * The editor's camera. The viewport fills the screen, and the model is framed in
 * the part that no control covers: the work area, or the space above a sheet.
 *
 * @param {object} options
 * @param {number} options.sheetHeight The height of the open sheet in points, or 0.
 * @param {number} options.topInset The covered height at the top of the work area.
 */
export function useEditorCamera(
  editorModule,
  document,
  { sheetHeight, topInset },
) {
  const camera = useOrbitCamera(editorModule.cameraLimits);
  const safeAreaTop = useSafeAreaInsets().top;
  const [size, setSize] = useState(null);
  const [workArea, setWorkArea] = useState(null);
  const framedWidths = useRef(null);
  const poseBeforeSheet = useRef(null);

  const frameModel = useCallback(
    ({ bounds = editorModule.getFramingBounds(document), ...options } = {}) => {
      const insets = {
        top: workArea.y + topInset,
        bottom: size.height - workArea.y - workArea.height,
        corner: editorModule.shouldAvoidViewCube && {
          width: VIEW_CUBE_SIZE_PT,
          height: Math.max(VIEW_CUBE_SIZE_PT - topInset, 0),
        },
      };
      camera.frameBounds(bounds, insets, options);
    },
    [camera, document, editorModule, size, topInset, workArea],
  );

  // Android shrinks the window for the keyboard, so only a new width frames the model again.
  useLayoutEffect(() => {
    if (!size || !workArea) {
      return;
    }
    camera.setSize(size);
    const widths = `${size.width},${workArea.width}`;
    if (framedWidths.current !== widths) {
      framedWidths.current = widths;
      frameModel({ isAnimated: false });
    }
  }, [camera, frameModel, size, workArea]);

  useEffect(() => {
    if (sheetHeight > 0) {
      poseBeforeSheet.current ??= camera.getDestinationPose();
      camera.frameBounds(
        document.getBounds() ?? editorModule.getFramingBounds(document),
        {
          top: safeAreaTop + spacing.sm,
          bottom: getCoveredHeight(camera.size, sheetHeight) + spacing.sm,
        },
      );
    } else if (poseBeforeSheet.current) {
      camera.animateTo(poseBeforeSheet.current);
      poseBeforeSheet.current = null;
    }
  }, [camera, document, editorModule, safeAreaTop, sheetHeight]);

  return {
    camera,
    workArea,
    frameModel: () => frameModel(),
    frameBounds: bounds => frameModel({ bounds }),
    onViewportLayout: ({ nativeEvent: { layout } }) =>
      setSize({ width: layout.width, height: layout.height }),
    onWorkAreaLayout: event => setWorkArea(event.nativeEvent.layout),
  };
}
