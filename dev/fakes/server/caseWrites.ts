import { randomUUID } from 'node:crypto';

import {
  buildCaseDetail,
  findCase,
  findEditableCase,
  getStaffName,
  hasComment,
  insertNote,
  listOpenCases,
  publishCaseEvent,
  statusTransitions,
} from './caseRecords';
import type { CaseRecord, Handlers, RequestContext } from './fakeDatabase';
import {
  advanceTimestamp,
  checkLength,
  requireCurrentVersion,
  requireManager,
  requireValidFields,
  writeOnce,
} from './requestRules';
import { listActiveStaff } from './staff';
import { formatCaseNumber } from '../../../mobile/src/domain/caseNumber';
import type { CasePatch, CaseStatus } from '../../../mobile/src/domain/models';
import { normalizeText } from '../../../mobile/src/domain/text';
import { CrmError } from '../../../mobile/src/services/api/CrmError';

function validateCase({ database }: RequestContext, record: CaseRecord, note = ''): CaseRecord {
  const title = normalizeText(record.title);
  const description = normalizeText(record.description);
  const category = normalizeText(record.category) || 'General';
  requireValidFields({
    title: checkLength(title, 3, 120),
    description: checkLength(description, 0, 2000),
    category: checkLength(category, 1, 60),
    note: checkLength(note, 0, 2000),
    customer_id: database.customers.some(({ id }) => id === record.customer_id)
      ? undefined
      : 'not_found',
  });
  return { ...record, title, description, category };
}

function requireTransition(record: CaseRecord, status: CaseStatus, note: string): void {
  if (!statusTransitions[record.status].includes(status)) {
    throw new CrmError(
      'invalid_transition',
      `status cannot change from ${record.status} to ${status}`,
    );
  }
  if (status === 'resolved' && !note && !hasComment(record)) {
    throw new CrmError('note_required', 'note is required to resolve a case with no comment');
  }
}

function requireAssignable(context: RequestContext, assigneeId: string): void {
  requireManager(context);
  const isActive = listActiveStaff(context).some(({ id }) => id === assigneeId);
  requireValidFields({ assignee_id: isActive ? undefined : 'not_found' });
}

function applyPatch(
  context: RequestContext,
  record: CaseRecord,
  patch: Omit<CasePatch, 'updated_at'>,
): void {
  const { note: typedNote = '', ...fields } = patch;
  const note = normalizeText(typedNote);
  const changed = validateCase(context, { ...record, ...fields }, note);
  const isReassigned = changed.assignee_id !== record.assignee_id;
  const isStatusChanged = changed.status !== record.status;
  if (isReassigned) requireAssignable(context, changed.assignee_id);
  if (isStatusChanged) requireTransition(record, changed.status, note);

  if (note) insertNote(context, record, { kind: 'comment', body: note });
  if (isReassigned) {
    const assigneeName = getStaffName(context, changed.assignee_id);
    insertNote(context, record, {
      kind: 'assignment',
      body: `Assigned to ${assigneeName}`,
      assignee_id: changed.assignee_id,
      assignee_name: assigneeName,
    });
  }
  if (isStatusChanged) {
    insertNote(context, record, {
      kind: 'status_change',
      body: `Status: ${record.status} → ${changed.status}`,
      from_status: record.status,
      to_status: changed.status,
    });
  }
  changed.updated_at = advanceTimestamp(record.updated_at);
  if (changed.status === 'closed') changed.closed_at = changed.updated_at;
  Object.assign(record, changed);
  publishCaseEvent(
    context,
    'case_updated',
    record.id,
    isReassigned ? record.assignee_id : undefined,
  );
}

export function createCaseWriteHandlers(
  context: RequestContext,
): Handlers<'createCase' | 'updateCase' | 'changeCaseStatus' | 'reassignCases'> {
  const { database, user } = context;
  return {
    createCase(newCase, idempotencyKey) {
      const caseId = writeOnce(context, idempotencyKey, [newCase], () => {
        const now = new Date().toISOString();
        const record = validateCase(context, {
          id: randomUUID(),
          case_number: formatCaseNumber(database.cases.length + 1),
          store_id: user.store_id,
          category: '',
          priority: 'medium',
          description: '',
          status: 'new',
          assignee_id: user.id,
          follow_up_date: null,
          created_by: user.id,
          created_at: now,
          updated_at: now,
          closed_at: null,
          products: [],
          notes: [],
          ...newCase,
        });
        database.cases.push(record);
        publishCaseEvent(context, 'case_created', record.id);
        return record.id;
      });
      return buildCaseDetail(context, findCase(context, caseId));
    },

    updateCase(caseId, { updated_at: updatedAt, ...patch }) {
      const record = findEditableCase(context, caseId);
      requireCurrentVersion(record, updatedAt);
      applyPatch(context, record, patch);
      return buildCaseDetail(context, record);
    },

    changeCaseStatus(caseId, change, idempotencyKey) {
      writeOnce(context, idempotencyKey, [caseId, change], () => {
        const { status, note = '' } = change;
        const record = findEditableCase(context, caseId);
        requireCurrentVersion(record, change.updated_at ?? record.updated_at);
        requireTransition(record, status, normalizeText(note));
        applyPatch(context, record, { status, note });
        return caseId;
      });
      return buildCaseDetail(context, findCase(context, caseId));
    },

    reassignCases(reassignment, idempotencyKey) {
      const reassignedCount = writeOnce(context, idempotencyKey, [reassignment], () => {
        requireAssignable(context, reassignment.assignee_id);
        const records = listOpenCases(context)
          .filter((record) => record.assignee_id === reassignment.from_assignee_id)
          .filter((record) => reassignment.case_ids?.includes(record.id) ?? true);
        for (const record of records)
          applyPatch(context, record, { assignee_id: reassignment.assignee_id });
        return String(records.length);
      });
      return { reassigned_count: Number(reassignedCount) };
    },
  };
}
