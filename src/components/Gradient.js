import { usePlatform } from '../platform/PlatformContext';
import { gradients } from '../theme';

const ORIGIN = { x: 0, y: 0 };
const END_POINTS = {
  horizontal: { x: 1, y: 0 },
  vertical: { x: 0, y: 1 },
  diagonal: { x: 1, y: 1 },
};

export function Gradient({
  colors = gradients.primary,
  direction = 'horizontal',
  ...viewProps
}) {
  const { LinearGradient } = usePlatform();
  return (
    <LinearGradient
      colors={colors}
      start={ORIGIN}
      end={END_POINTS[direction]}
      {...viewProps}
    />
  );
}
