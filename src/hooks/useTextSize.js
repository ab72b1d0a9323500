import { useSetting } from './useSetting';

/** Returns `[size, setSize]`, where `size` is a key of TEXT_SCALES. */
export function useTextSize() {
  const [size = 'normal', setSize] = useSetting('textSize');
  return [size, setSize];
}
