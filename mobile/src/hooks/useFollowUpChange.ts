import { useAction } from './useAction';
import { useSession } from './useSession';
import type { CalendarDate } from '../domain/calendarDate';
import type { CaseDetail } from '../domain/models';
import type { CrmApi } from '../services/api/CrmApi';
import { getErrorCode } from '../services/api/CrmError';
import { cacheSavedCase } from '../services/cache/cacheUpdates';

async function saveFollowUpDate(
  api: CrmApi,
  { id, updated_at }: CaseDetail,
  date: CalendarDate | null,
): Promise<CaseDetail> {
  try {
    return await api.updateCase(id, { updated_at, follow_up_date: date });
  } catch (error) {
    if (getErrorCode(error) !== 'stale_update') throw error;
    // A patch has no idempotency key, so its retry after a lost response conflicts with itself.
    const currentCase = await api.getCase(id);
    if (currentCase.follow_up_date !== date) throw error;
    return currentCase;
  }
}

/** The action takes the new follow-up date, or null to remove it. */
export function useFollowUpChange(
  caseDetail: CaseDetail,
  onChanged: () => void,
  onFailure: () => void,
) {
  const { api, queryClient } = useSession();
  return useAction(async (date: CalendarDate | null) => {
    cacheSavedCase(queryClient, await saveFollowUpDate(api, caseDetail, date));
    onChanged();
  }, onFailure);
}
