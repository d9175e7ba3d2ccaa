import { createTestCase } from './testData';
import type { CaseDetail, NewCase } from '../../mobile/src/domain/models';
import type { CrmApi } from '../../mobile/src/services/api/CrmApi';

/** Creates "Case 1" to "Case `caseCount`". The last is the newest. */
export async function createNumberedCases(
  api: CrmApi,
  caseCount: number,
  fields: Partial<NewCase> = {},
): Promise<CaseDetail[]> {
  const cases = [];
  for (let index = 1; index <= caseCount; index += 1) {
    cases.push(await createTestCase(api, { title: `Case ${index}`, ...fields }));
  }
  return cases;
}

export async function createFollowUpCase(api: CrmApi, date: string, title: string): Promise<void> {
  const { id, updated_at } = await createTestCase(api, { title });
  await api.updateCase(id, { updated_at, follow_up_date: date });
}
