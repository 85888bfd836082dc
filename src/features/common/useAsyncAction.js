import { useRef } from 'react';

import { useShowToast } from '@/components/ui';
import { LedgerError } from '@/domain/LedgerError';
import { useFormatters } from '@/i18n/useFormatters';

/**
 * Returns a handler that runs `action`, ignores calls while it is pending, and shows a rejection as an error toast.
 * `failureCode` names the message for an error that is not a LedgerError.
 */
export function useAsyncAction(action, failureCode = 'writeFailed') {
  const showToast = useShowToast();
  const { formatError } = useFormatters();
  const isPendingRef = useRef(false);

  return async (...args) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      await action(...args);
    } catch (error) {
      showToast({ message: formatError(error instanceof LedgerError ? error : { code: failureCode }), isError: true });
    } finally {
      isPendingRef.current = false;
    }
  };
}
