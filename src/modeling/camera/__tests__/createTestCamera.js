import { CameraController } from '../CameraController';

export function createTestCamera() {
  const camera = new CameraController({
    sceneBounds: { min: [0, 0, 0], max: [64, 64, 64] },
    minDistance: 12,
    maxDistance: 700,
    onTransitionStart: jest.fn(),
  });
  camera.setSize({ width: 400, height: 800 });
  camera.setPose({ ...camera.pose, target: [32, 20, 32], distance: 60 });
  return camera;
}
