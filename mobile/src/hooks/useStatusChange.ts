import { useEffect, useEffectEvent, useState } from 'react';

import { useAction } from './useAction';
import { useIdempotencyKey } from './useIdempotencyKey';
import { useProfile, useSession } from './useSession';
import type { CaseDetail, CaseStatus, StatusChange } from '../domain/models';
import { isStatusChangeSaved } from '../domain/statusActions';
import { isUnconfirmedFailure } from '../services/api/CrmError';
import { cacheSavedCase } from '../services/cache/cacheUpdates';

export function useStatusChange(
  caseDetail: CaseDetail,
  onChanged: (change: StatusChange) => void,
  onFailure: () => void,
) {
  const { api, queryClient } = useSession();
  const profile = useProfile();
  const sendWithKey = useIdempotencyKey();
  const [lastChange, setLastChange] = useState<StatusChange>();
  const { startAction, ...action } = useAction(async (change: StatusChange) => {
    setLastChange(change);
    const savedCase = await sendWithKey(change, (idempotencyKey) =>
      api.changeCaseStatus(caseDetail.id, change, idempotencyKey),
    );
    cacheSavedCase(queryClient, savedCase);
    onChanged(change);
  }, onFailure);
  const isUnconfirmed = isUnconfirmedFailure(action.error);

  // After a lost response, a refetch can show that the change was saved.
  const isSaved =
    isUnconfirmed && lastChange && isStatusChangeSaved(caseDetail, profile.id, lastChange);
  const confirmChange = useEffectEvent((change: StatusChange) => {
    action.clearError();
    onChanged(change);
  });
  useEffect(() => {
    if (isSaved) confirmChange(lastChange);
  }, [isSaved, lastChange]);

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
