import { randomUUID } from 'node:crypto';

import type { CaseRecord, RequestContext } from './fakeDatabase';
import { advanceTimestamp, requireFound, selectPage } from './requestRules';
import { convertToZonedTime } from '../../../mobile/src/domain/calendarDate';
import type {
  CaseDetail,
  CaseStatus,
  CaseSummary,
  FollowUpState,
  LiveEvent,
  Note,
} from '../../../mobile/src/domain/models';
import { CrmError } from '../../../mobile/src/services/api/CrmError';

export const statusTransitions: Record<CaseStatus, CaseStatus[]> = {
  new: ['in_progress', 'on_hold', 'resolved'],
  in_progress: ['on_hold', 'resolved'],
  on_hold: ['in_progress', 'resolved'],
  resolved: ['closed', 'in_progress'],
  closed: [],
};

export function listStoreCases({ database, user }: RequestContext): CaseRecord[] {
  return database.cases.filter((record) => record.store_id === user.store_id);
}

export function listOpenCases(context: RequestContext): CaseRecord[] {
  return listStoreCases(context).filter((record) => record.status !== 'closed');
}

export function findCase(context: RequestContext, caseId: string): CaseRecord {
  return requireFound(
    listStoreCases(context).find(({ id }) => id === caseId),
    'case',
  );
}

function hasEditPermission({ user }: RequestContext, record: CaseRecord): boolean {
  return user.role === 'manager' || [record.assignee_id, record.created_by].includes(user.id);
}

export function findEditableCase(context: RequestContext, caseId: string): CaseRecord {
  const record = findCase(context, caseId);
  if (record.status === 'closed') throw new CrmError('case_closed', `case ${caseId} is closed`);
  if (!hasEditPermission(context, record))
    throw new CrmError('forbidden', `user may not edit case ${caseId}`);
  return record;
}

export function getStaffName({ database }: RequestContext, staffId: string): string {
  return requireFound(
    database.accounts.find(({ profile }) => profile.id === staffId),
    'staff member',
  ).profile.display_name;
}

export function findCustomer({ database }: RequestContext, customerId: string) {
  return requireFound(
    database.customers.find(({ id }) => id === customerId),
    'customer',
  );
}

export function getFollowUpState(
  { user }: RequestContext,
  record: CaseRecord,
): FollowUpState | undefined {
  if (record.follow_up_date === null || record.status === 'closed') return undefined;
  const today = convertToZonedTime(Date.now(), user.store.time_zone).date;
  if (record.follow_up_date === today) return 'due_today';
  return record.follow_up_date < today ? 'overdue' : 'upcoming';
}

export function hasComment(record: CaseRecord): boolean {
  return record.notes.some(
    (note) => note.kind === 'comment' && (note.body !== '' || note.attachments.length > 0),
  );
}

export function buildCaseSummary(context: RequestContext, record: CaseRecord): CaseSummary {
  const { description, notes, products, ...fields } = record;
  const { id, name, mobile } = findCustomer(context, record.customer_id);
  return {
    ...fields,
    assignee_name: getStaffName(context, record.assignee_id),
    follow_up_state: getFollowUpState(context, record),
    customer: { id, name, mobile },
  };
}

export function selectNotePage({ user }: RequestContext, record: CaseRecord, cursor?: string) {
  const notes = record.notes.map((note) =>
    note.author_id === user.id ? note : { ...note, idempotency_key: undefined },
  );
  return selectPage(notes, (note) => note.created_at, cursor);
}

export function buildCaseDetail(context: RequestContext, record: CaseRecord): CaseDetail {
  const canEdit = record.status !== 'closed' && hasEditPermission(context, record);
  const notePage = selectNotePage(context, record);
  return {
    ...buildCaseSummary(context, record),
    description: record.description,
    created_by_name: getStaffName(context, record.created_by),
    customer: findCustomer(context, record.customer_id),
    products: record.products,
    notes: notePage.items,
    notes_next_cursor: notePage.next_cursor,
    can_edit: canEdit,
    can_reassign: canEdit && context.user.role === 'manager',
    allowed_statuses: canEdit ? statusTransitions[record.status] : [],
    resolution_note_required: !hasComment(record),
  };
}

export function insertNote(
  { user }: RequestContext,
  record: CaseRecord,
  fields: Pick<Note, 'kind' | 'body'> & Partial<Note>,
): void {
  record.notes.unshift({
    id: randomUUID(),
    case_id: record.id,
    author_id: user.id,
    author_name: user.display_name,
    created_at: advanceTimestamp(record.notes[0]?.created_at ?? record.created_at),
    attachments: [],
    ...fields,
  });
}

/** `newAssigneeId` receives `case_assigned` in place of `type`, unless they made the change. */
export function publishCaseEvent(
  context: RequestContext,
  type: LiveEvent['type'],
  caseId: string,
  newAssigneeId?: string,
): void {
  context.publishEvent((subscriber) => {
    if (subscriber.store_id !== context.user.store_id) return undefined;
    const isAssigned = subscriber.id === newAssigneeId && subscriber.id !== context.user.id;
    return { type: isAssigned ? 'case_assigned' : type, case_id: caseId };
  });
}
