import { useTextSize } from '../hooks/useTextSize';
import { TEXT_SCALES } from '../theme';
import { TextScaleContext } from './TextScale';

export function TextScaleProvider({ children }) {
  const [size] = useTextSize();
  return (
    <TextScaleContext.Provider value={TEXT_SCALES[size]}>
      {children}
    </TextScaleContext.Provider>
  );
}
