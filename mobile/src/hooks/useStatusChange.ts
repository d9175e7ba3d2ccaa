import { useState } from 'react';

import { useAction } from './useAction';
import { useIdempotencyKey } from './useIdempotencyKey';
import { useSession } from './useSession';
import type { CaseDetail, CaseStatus, StatusChange } from '../domain/models';
import { isUnconfirmedFailure } from '../services/api/CrmError';
import { cacheSavedCase } from '../services/cache/cacheUpdates';

export function useStatusChange(caseDetail: CaseDetail, onChanged?: () => void) {
  const { api, queryClient } = useSession();
  const sendWithKey = useIdempotencyKey();
  const [lastChange, setLastChange] = useState<StatusChange>();
  const { startAction, ...action } = useAction(async (change: StatusChange) => {
    setLastChange(change);
    const savedCase = await sendWithKey(change, (idempotencyKey) =>
      api.changeCaseStatus(caseDetail.id, change, idempotencyKey),
    );
    cacheSavedCase(queryClient, savedCase);
    onChanged?.();
  });
  const isUnconfirmed = isUnconfirmedFailure(action.error);

  function changeStatus(status: CaseStatus, note?: string) {
    // The server recognizes a repeat only with its first `updated_at` and idempotency key.
    if (isUnconfirmed && lastChange?.status === status && lastChange.note === note)
      action.retryAction();
    else startAction({ status, note, updated_at: caseDetail.updated_at });
  }

  return {
    ...action,
    changeStatus,
    requestedStatus: lastChange?.status,
    /** The last request failed without a refusal, so the server may have committed it. */
    isUnconfirmed,
  };
}
