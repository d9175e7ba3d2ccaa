import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReassignSheet } from './ReassignSheet';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/Field';
import { maxPartialSelectionSize } from '../../domain/caseSelection';
import { useAction } from '../../hooks/useAction';
import type { CaseSelectionState, SelectedCases } from '../../hooks/useCaseSelection';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { StackRoutes } from '../../navigation/routes';
import { RequestErrorNotice } from '../common/RequestErrorNotice';

interface ReassignBarProps {
  currentAssignee: StackRoutes['TeamMember'];
  selection: CaseSelectionState;
}

/** The button below a person's cases, and the sheet that it opens. */
export function ReassignBar({ currentAssignee, selection }: ReassignBarProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [selectedCases, setSelectedCases] = useState<SelectedCases>({ caseIds: [], caseCount: 0 });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { selectedCount: count, isTooLarge } = selection;

  const openSheetAction = useAction(async () => {
    setSelectedCases(await selection.resolveSelection());
    setIsSheetVisible(true);
  });

  return (
    <>
      {selection.totalCount > 0 && (
        <BottomBar>
          {openSheetAction.error !== undefined && (
            <RequestErrorNotice
              title={t('common.loadMoreFailed')}
              error={openSheetAction.error}
              onRetry={openSheetAction.retryAction}
            />
          )}
          {isTooLarge && (
            <FieldError
              message={t('team.selectionTooLarge', { maxCount: maxPartialSelectionSize })}
            />
          )}
          <Button
            icon="swap-horiz"
            label={count > 0 ? t('team.reassign', { count }) : t('team.selectCases')}
            isBusy={openSheetAction.isRunning}
            disabled={count === 0 || isTooLarge || !isOnline}
            onPress={openSheetAction.startAction}
          />
        </BottomBar>
      )}
      <ReassignSheet
        isVisible={isSheetVisible}
        currentAssignee={currentAssignee}
        selectedCases={selectedCases}
        onReassigned={selection.clearSelection}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
