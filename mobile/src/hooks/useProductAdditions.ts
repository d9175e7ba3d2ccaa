import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from './useSession';
import type { CrmErrorCode } from '../services/api/CrmError';
import {
  isAdditionPending,
  sortAdditions,
  type ProductAddition,
} from '../services/uploads/productAddition';

/** Returns the unsaved additions of one case, or of every case, oldest first. */
export function useProductAdditions(caseId?: string): ProductAddition[] {
  return useStore(
    useSession().productQueue.additions,
    useShallow((additionsByKey) =>
      sortAdditions(additionsByKey).filter(
        (addition) => caseId === undefined || addition.caseId === caseId,
      ),
    ),
  );
}

/** True while an addition may still change the quantity of one of the case's rows. */
export function useHasPendingAddition(caseId: string): boolean {
  return useProductAdditions(caseId).some(isAdditionPending);
}

/** `lastErrorCode` stays set during the next attempt, so automatic retries move no layout. */
export function useAdditionStatus({ idempotencyKey }: ProductAddition) {
  const { productQueue } = useSession();
  const status = useStore(productQueue.taskStatuses, (statuses) => statuses[idempotencyKey]);
  const [lastErrorCode, setLastErrorCode] = useState<CrmErrorCode>();
  if (status?.state === 'backoff' && status.errorCode !== lastErrorCode) {
    setLastErrorCode(status.errorCode);
  }
  return { isSending: status?.state === 'running', lastErrorCode };
}
