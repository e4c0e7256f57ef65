import {useRef, useState} from 'react';
import {showToast} from '../../components/ToastHost';

/**
 * Wraps the work of a button. The returned handler ignores a call while one is
 * in progress, and shows `failureMessage` when `action` rejects.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  failureMessage: string,
): [handler: (...args: Args) => Promise<void>, isBusy: boolean] {
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before `isBusy` is rendered.
  const isBusyRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    setIsBusy(true);
    try {
      await action(...args);
    } catch {
      showToast('error', failureMessage);
    } finally {
      isBusyRef.current = false;
      setIsBusy(false);
    }
  }

  return [runAction, isBusy];
}
