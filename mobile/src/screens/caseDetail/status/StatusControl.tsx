import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ResolveSheet } from './ResolveSheet';
import { Button } from '../../../components/Button';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import type { IconName } from '../../../components/Icon';
import type { CaseDetail, CaseStatus } from '../../../domain/models';
import { listStatusActions, type StatusAction } from '../../../domain/statusActions';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useStatusChange } from '../../../hooks/useStatusChange';
import { space } from '../../../theme';
import { statusAppearances } from '../../common/caseAppearance';
import { CaseWriteErrorNotice } from '../CaseWriteErrorNotice';
import { useFailureToast } from '../useFailureToast';

const actionIcons: Record<StatusAction['name'], IconName> = {
  start: 'play-arrow',
  resume: 'play-arrow',
  reopen: 'replay',
  hold: 'pause',
  resolve: 'check',
  close: 'lock',
};

/** The status buttons and their sheets. With no allowed status it shows only a pending error. */
export function StatusControl({ caseDetail }: { caseDetail: CaseDetail }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isResolving, setIsResolving] = useState(false);
  const [isClosing, setIsClosing] = useState(false);
  const reportFailureIfUnfocused = useFailureToast(caseDetail, 'status');
  const statusChange = useStatusChange(
    caseDetail,
    () => setIsClosing(false),
    reportFailureIfUnfocused,
  );
  const actions = listStatusActions(caseDetail);

  function resetChange() {
    setIsClosing(false);
    statusChange.clearError();
  }

  function selectStatus(status: CaseStatus) {
    statusChange.clearError();
    if (status === 'resolved') setIsResolving(true);
    else if (status === 'closed') setIsClosing(true);
    else statusChange.changeStatus(status);
  }

  function renderButton({ name, status }: StatusAction, index: number) {
    const isPrimary = index === 0;
    const isBusy = statusChange.isRunning && statusChange.requestedStatus === status;
    return (
      <Button
        key={name}
        label={t(`caseDetail.statusActions.${name}`)}
        variant={isPrimary ? 'primary' : 'outline'}
        icon={isPrimary ? actionIcons[name] : undefined}
        isBusy={isBusy}
        disabled={!isOnline || (statusChange.isRunning && !isBusy)}
        onPress={() => selectStatus(status)}
        style={isPrimary ? styles.primaryButton : styles.otherButton}
      />
    );
  }

  const errorNotice = (
    <CaseWriteErrorNotice
      caseId={caseDetail.id}
      title={t('caseDetail.statusFailed')}
      action={statusChange}
    />
  );
  return (
    <>
      {actions.length > 0 && <View style={styles.buttons}>{actions.map(renderButton)}</View>}
      {!isClosing && errorNotice}
      <ResolveSheet
        caseDetail={caseDetail}
        isVisible={isResolving}
        onOpen={() => setIsResolving(true)}
        onClose={() => setIsResolving(false)}
      />
      <ConfirmationSheet
        {...statusAppearances.closed}
        isVisible={isClosing && caseDetail.allowed_statuses.includes('closed')}
        title={t('caseDetail.closing.title')}
        message={t('caseDetail.closing.message')}
        confirmLabel={t('caseDetail.statusActions.close')}
        isBusy={statusChange.isRunning}
        onConfirm={() => statusChange.changeStatus('closed')}
        onClose={resetChange}
        onHidden={() => setIsClosing(false)}
      >
        {errorNotice}
      </ConfirmationSheet>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  primaryButton: { flexGrow: 3, paddingHorizontal: space.sm },
  otherButton: { flexGrow: 1, paddingHorizontal: space.sm },
});
