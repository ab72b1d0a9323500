import { useState } from 'react';
import { createSceneLights } from './createSceneLights';

export function SceneLights() {
  const [lights] = useState(createSceneLights);
  return <primitive object={lights} />;
}
