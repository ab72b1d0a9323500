import { describeRequestFailure } from '../api/describeRequestFailure';
import { showToast } from './toast';

/** Awaits `runAction()` and shows its outcome in a toast. Never rejects. */
export async function runWithToast(successMessage, runAction) {
  try {
    await runAction();
    showToast({ type: 'success', message: successMessage });
  } catch (error) {
    showToast({ type: 'error', message: describeRequestFailure(error) });
  }
}
