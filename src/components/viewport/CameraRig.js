import { useThree } from '@react-three/fiber';
import { useEffect, useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { getCameraPosition } from '../../modeling/camera/orbitCamera';

function copyCamera(controller, threeCamera) {
  const { pose } = controller;
  const { left, right, top, bottom, near, far } = controller.getFrustum();
  // `manual` stops the Canvas from recomputing the projection when it is resized.
  Object.assign(threeCamera, { manual: true, near, far });
  threeCamera.position.fromArray(getCameraPosition(pose));
  threeCamera.rotation.set(-pose.pitch, pose.yaw, 0, 'YXZ');
  threeCamera.projectionMatrix.makePerspective(
    left,
    right,
    top,
    bottom,
    near,
    far,
  );
  threeCamera.projectionMatrixInverse
    .copy(threeCamera.projectionMatrix)
    .invert();
}

/** Makes the Canvas follow a CameraController, with one frame per change and no React render. */
export function CameraRig({ camera }) {
  const threeCamera = useThree(state => state.camera);
  const invalidate = useThree(state => state.invalidate);

  useLayoutEffect(() => {
    function updateCamera() {
      copyCamera(camera, threeCamera);
      invalidate();
    }
    updateCamera();
    return camera.subscribe(updateCamera);
  }, [camera, threeCamera, invalidate]);

  // The system may discard the last frame while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        invalidate();
      }
    });
    return () => subscription.remove();
  }, [invalidate]);

  return null;
}
