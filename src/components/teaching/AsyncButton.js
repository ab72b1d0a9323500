import { useState } from 'react';
import { Button } from '../Button';

/** A Button that shows progress, and ignores taps, until the promise of `onPress()` settles. */
export function AsyncButton({ onPress, ...buttonProps }) {
  const [isLoading, setIsLoading] = useState(false);

  async function runAction() {
    setIsLoading(true);
    try {
      await onPress();
    } finally {
      setIsLoading(false);
    }
  }

  return <Button {...buttonProps} isLoading={isLoading} onPress={runAction} />;
}
