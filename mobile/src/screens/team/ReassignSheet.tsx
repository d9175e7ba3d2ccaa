import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AssigneeOptions } from './AssigneeOptions';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/Toast';
import type { Workload } from '../../domain/models';
import { useAction } from '../../hooks/useAction';
import type { SelectedCases } from '../../hooks/useCaseSelection';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCaseReassignment, useWorkloads } from '../../hooks/useTeam';
import type { StackRoutes } from '../../navigation/routes';
import { RequestErrorNotice } from '../common/RequestErrorNotice';

interface ReassignSheetProps {
  isVisible: boolean;
  currentAssignee: StackRoutes['TeamMember'];
  selectedCases: SelectedCases;
  onReassigned: () => void;
  onClose: () => void;
}

/** Offers the active colleagues, those with the fewest open cases first. */
export function ReassignSheet({
  isVisible,
  currentAssignee,
  selectedCases,
  onReassigned,
  onClose,
}: ReassignSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const reassignCases = useCaseReassignment();
  const { data: workloads = [] } = useWorkloads();
  const [assigneeId, setAssigneeId] = useState<string>();
  const candidates = workloads
    .filter((workload) => !workload.has_left && workload.id !== currentAssignee.staffId)
    .sort((first, second) => first.open_count - second.open_count);
  const assignee = candidates.find(({ id }) => id === assigneeId);

  const reassignment = useAction(async ({ id, display_name: name }: Workload) => {
    const count = await reassignCases({
      from_assignee_id: currentAssignee.staffId,
      assignee_id: id,
      case_ids: selectedCases.caseIds,
    });
    onReassigned();
    onClose();
    showToast(
      count > 0
        ? { message: t('team.reassigned', { count, name }) }
        : { icon: 'info', message: t('team.nothingReassigned') },
    );
  });

  function selectAssignee(staffId: string | undefined) {
    setAssigneeId(staffId);
    reassignment.clearError();
  }

  function renderNotice() {
    if (!isOnline) return <Notice tone="neutral" icon="cloud-off" title={t('errors.network')} />;
    if (assigneeId && !assignee) return <Notice tone="error" title={t('team.assigneeLeft')} />;
    if (reassignment.error === undefined) return null;
    return (
      <RequestErrorNotice
        title={t('team.reassignFailed')}
        error={reassignment.error}
        onRetry={reassignment.retryAction}
      />
    );
  }

  const footer = (
    <>
      {renderNotice()}
      <ButtonRow>
        <Button
          variant="outline"
          label={t('common.cancel')}
          disabled={reassignment.isRunning}
          onPress={onClose}
        />
        <Button
          label={t('team.confirm')}
          isBusy={reassignment.isRunning}
          disabled={!assignee || !isOnline}
          onPress={() => assignee && reassignment.startAction(assignee)}
        />
      </ButtonRow>
    </>
  );
  return (
    <BottomSheet
      isVisible={isVisible}
      icon="swap-horiz"
      tone="info"
      title={t('team.reassign', { count: selectedCases.caseCount })}
      subtitle={t('team.reassignFrom', { name: currentAssignee.displayName })}
      footer={footer}
      // The sheet stays open during the request, because it is where a failure appears.
      onClose={() => {
        if (!reassignment.isRunning) onClose();
      }}
      onHidden={() => selectAssignee(undefined)}
    >
      <AssigneeOptions
        candidates={candidates}
        selectedId={assigneeId}
        disabled={reassignment.isRunning}
        onSelect={selectAssignee}
      />
    </BottomSheet>
  );
}
