import { Sheet } from '../../../components/Sheet';

const BACKDROP_OPACITY = 0.06;

/** A sheet that leaves the model visible above it. `onHeightChange` gets its height in points. */
export function ModelSheet({ onHeightChange, ...sheetProps }) {
  return (
    <Sheet
      backdropOpacity={BACKDROP_OPACITY}
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      {...sheetProps}
    />
  );
}
