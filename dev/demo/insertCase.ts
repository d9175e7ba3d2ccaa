import type { CaseTemplate } from './CaseTemplate';
import { buildTimeline } from './caseTimeline';
import { addDays, convertToZonedTime } from '../../mobile/src/domain/calendarDate';
import type { CaseType } from '../../mobile/src/domain/models';
import type { RunSql } from '../server/database';
import { insertRow, type Store } from '../server/records';

const minuteMs = 60_000;
const dayMs = 24 * 60 * minuteMs;

/** 10:00 in India, as minutes after midnight UTC. */
const openingMinute = 270;
const noteIntervalMs = 23 * minuteMs;
const recentCaseCount = 3;

interface DemoCase {
  template: CaseTemplate & { type: CaseType };
  store: Store;
  customerId: string;
  assigneeId: string;
  /** 0 for the store's newest case. */
  ageIndex: number;
}

/** The newest cases are hours old. The others are two a day, within opening hours. */
function computeCreationTime(ageIndex: number): number {
  if (ageIndex < recentCaseCount) return Date.now() - (8 + ageIndex * 87) * minuteMs;
  const olderIndex = ageIndex - recentCaseCount;
  const dayNumber = Math.floor(Date.now() / dayMs) - 1 - Math.floor(olderIndex / 2);
  const minutesAfterOpening = (olderIndex % 2 === 0 ? 240 : 0) + ((olderIndex * 53) % 240);
  return dayNumber * dayMs + (openingMinute + minutesAfterOpening) * minuteMs;
}

function computeFollowUpDate(followUpInDays: number | undefined, timeZone: string): string | null {
  if (followUpInDays === undefined) return null;
  return addDays(convertToZonedTime(Date.now(), timeZone).date, followUpInDays);
}

export async function insertCase(runSql: RunSql, demoCase: DemoCase): Promise<void> {
  const { template, store, customerId, assigneeId, ageIndex } = demoCase;
  const notes = buildTimeline(template);
  const createdAt = new Date(computeCreationTime(ageIndex));
  const getNoteTime = (noteNumber: number) =>
    new Date(createdAt.getTime() + noteNumber * noteIntervalMs);

  const { id: caseId } = await insertRow(runSql, 'cases', {
    store_id: store.id,
    customer_id: customerId,
    type: template.type,
    category: template.category,
    priority: template.priority ?? 'medium',
    title: template.title,
    description: template.description,
    status: template.status,
    assignee_id: assigneeId,
    follow_up_date: computeFollowUpDate(template.followUpInDays, store.time_zone),
    created_by: assigneeId,
    created_at: createdAt,
    updated_at: getNoteTime(notes.length),
    closed_at: template.status === 'closed' ? getNoteTime(notes.length) : null,
  });

  for (const [index, note] of notes.entries()) {
    await insertRow(runSql, 'case_notes', {
      ...note,
      case_id: caseId,
      author_id: assigneeId,
      created_at: getNoteTime(index + 1),
    });
  }

  if (template.sku) {
    await runSql(
      `INSERT INTO case_products (case_id, created_at, code, code_kind, product_id, name, unit_price)
       SELECT $1, $2, sku, 'sku', id, name, mrp FROM products WHERE sku = $3`,
      [caseId, createdAt, template.sku],
    );
  }
}
