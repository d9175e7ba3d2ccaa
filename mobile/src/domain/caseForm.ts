import { z } from 'zod/v3';

import { buildTextSchema, selectChanges } from './formValues';
import {
  casePriorities,
  caseTypes,
  openCaseStatuses,
  type CaseDetail,
  type CaseStatus,
  type FieldErrorCode,
} from './models';
import { maxNoteLength } from './noteLimits';
import { normalizeText } from './text';

export const maxCaseFieldLengths = { title: 120, description: 2000, note: maxNoteLength } as const;

export const defaultCategory = 'General';

const requiredCode: FieldErrorCode = 'required';

export const caseFormSchema = z.object({
  customer_id: z.string().min(1, requiredCode),
  type: z.enum(caseTypes),
  title: buildTextSchema(3, maxCaseFieldLengths.title),
  category: z.string(),
  priority: z.enum(casePriorities),
  description: buildTextSchema(0, maxCaseFieldLengths.description),
  status: z.enum([...openCaseStatuses, 'closed']),
  note: buildTextSchema(0, maxCaseFieldLengths.note),
  assignee_id: z.string(),
});

export type CaseFormValues = z.infer<typeof caseFormSchema>;
type CaseChanges = Partial<CaseFormValues>;

export function isNoteRequired(savedCase: CaseDetail, status: CaseStatus): boolean {
  return status === 'resolved' && status !== savedCase.status && savedCase.resolution_note_required;
}

export function buildCaseEditSchema(savedCase: CaseDetail) {
  return caseFormSchema.refine(
    ({ status, note }) => note !== '' || !isNoteRequired(savedCase, status),
    { path: ['note'], message: requiredCode },
  );
}

export function buildNewCaseValues(customerId = ''): CaseFormValues {
  return {
    customer_id: customerId,
    type: 'complaint',
    title: '',
    category: defaultCategory,
    priority: 'medium',
    description: '',
    status: 'new',
    note: '',
    assignee_id: '',
  };
}

export function getCaseFormValues(savedCase: CaseDetail): CaseFormValues {
  return {
    customer_id: savedCase.customer_id,
    type: savedCase.type,
    title: savedCase.title,
    category: savedCase.category,
    priority: savedCase.priority,
    description: savedCase.description,
    status: savedCase.status,
    note: '',
    assignee_id: savedCase.assignee_id,
  };
}

/** Omits the changes that `savedCase` has already, including a note by `authorId`. */
export function selectUnsavedCaseChanges(
  savedCase: CaseDetail,
  changes: CaseChanges,
  authorId: string,
): CaseChanges {
  const noteBody = normalizeText(changes.note ?? '');
  const isNoteSaved = savedCase.notes.some(
    (note) => note.author_id === authorId && note.body === noteBody,
  );
  return selectChanges(getCaseFormValues(savedCase), {
    ...changes,
    note: isNoteSaved ? undefined : changes.note,
  });
}

/** Omits a status or an assignee that the user cannot set on `savedCase`. */
export function selectPermittedCaseChanges(
  savedCase: CaseDetail,
  { status, assignee_id: assigneeId, ...otherChanges }: CaseChanges,
): CaseChanges {
  const changes: CaseChanges = otherChanges;
  if (status && savedCase.allowed_statuses.includes(status)) changes.status = status;
  if (assigneeId && savedCase.can_reassign) changes.assignee_id = assigneeId;
  return changes;
}
