import { View } from 'react-native';
import { images } from '../../../assets';
import { strings } from '../../../translations';
import { FINALE_LEVEL } from '../pathLayout';
import { getStopStyle, StopIslet, StopSign } from './PathStop';

const text = strings.progress.levels.finale;

/** The end of the path, where the hero stands at every level above the last reward. */
export function FinaleStop({ layout, level }) {
  const isReached = level >= FINALE_LEVEL;
  return (
    <View style={getStopStyle(layout, layout.stops[FINALE_LEVEL - 1])}>
      <StopIslet
        width={layout.isletWidth}
        level={Math.max(level, FINALE_LEVEL)}
        image={isReached ? null : images.star}
        isReached={isReached}
      />
      <StopSign
        title={text.title}
        caption={isReached ? text.reachedMessage : text.message}
        isHighlighted={isReached}
      />
    </View>
  );
}
