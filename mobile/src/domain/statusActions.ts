import type { CaseDetail, CaseStatus, StatusChange } from './models';

export interface StatusAction {
  name: 'start' | 'resume' | 'reopen' | 'hold' | 'resolve' | 'close';
  status: CaseStatus;
}

function getInProgressActionName(currentStatus: CaseStatus): StatusAction['name'] {
  if (currentStatus === 'on_hold') return 'resume';
  return currentStatus === 'resolved' ? 'reopen' : 'start';
}

/** Returns one action for each allowed status. The first is the usual next step. */
export function listStatusActions(
  caseDetail: Pick<CaseDetail, 'status' | 'allowed_statuses'>,
): StatusAction[] {
  const hold: StatusAction = { name: 'hold', status: 'on_hold' };
  const resolve: StatusAction = { name: 'resolve', status: 'resolved' };
  const actions: StatusAction[] = [
    { name: 'close', status: 'closed' },
    { name: getInProgressActionName(caseDetail.status), status: 'in_progress' },
    ...(caseDetail.status === 'new' ? [hold, resolve] : [resolve, hold]),
  ];
  return actions.filter(({ status }) => caseDetail.allowed_statuses.includes(status));
}

export function hasComment({ notes }: CaseDetail, authorId: string, body: string): boolean {
  return notes.some(
    (note) => note.kind === 'comment' && note.author_id === authorId && note.body === body,
  );
}

/** Checks `note` too, because a colleague can set the same status without it. */
export function isStatusChangeSaved(
  caseDetail: CaseDetail,
  authorId: string,
  { status, note }: StatusChange,
): boolean {
  return (
    caseDetail.status === status && (note === undefined || hasComment(caseDetail, authorId, note))
  );
}
