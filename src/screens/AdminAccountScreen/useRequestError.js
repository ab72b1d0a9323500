import { useState } from 'react';
import { describeRequestFailure } from '../../api/describeRequestFailure';

/** `runRequest(task)` never rejects: `error` holds the message of its latest failure. */
export function useRequestError() {
  const [error, setError] = useState(null);
  async function runRequest(task) {
    setError(null);
    try {
      await task();
    } catch (failure) {
      setError(describeRequestFailure(failure));
    }
  }
  return { error, runRequest };
}
