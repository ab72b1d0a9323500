import { SceneCapture } from './SceneCapture';
import { useThumbnailJob } from './useThumbnailJob';

/**
 * Renders and captures each missing thumbnail. The Workshop has no other canvas,
 * so this never disturbs an open editor, and it also covers autosaved designs.
 */
export function ThumbnailRenderer({ designs }) {
  const job = useThumbnailJob(designs);
  return job && <SceneCapture scene={job.scene} onCapture={job.finish} />;
}
