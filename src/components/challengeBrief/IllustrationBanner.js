import { useWindowDimensions } from 'react-native';
import { ChallengeIllustration } from '../challenges/ChallengeIllustration';

const MIN_HEIGHT = 110;
const MAX_HEIGHT = 340;
/** The window height that the bars, the brief and the Empathise card need. */
const RESERVED_HEIGHT = 600;

export function useBannerHeight() {
  const { height } = useWindowDimensions();
  return Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, height - RESERVED_HEIGHT));
}

export function IllustrationBanner({ challenge }) {
  return (
    <ChallengeIllustration
      challenge={challenge}
      hasCornerCircle={false}
      style={{ height: useBannerHeight() }}
    />
  );
}
