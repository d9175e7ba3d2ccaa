import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FollowUpOptions } from './FollowUpOptions';
import { FollowUpRow } from './FollowUpRow';
import { BottomSheet } from '../../../components/BottomSheet';
import type { CaseDetail } from '../../../domain/models';
import { useFollowUpChange } from '../../../hooks/useFollowUpChange';
import { space } from '../../../theme';
import { CaseWriteErrorNotice } from '../CaseWriteErrorNotice';
import { ProgressLabel } from '../ProgressLabel';
import { useFailureToast } from '../useFailureToast';

export function FollowUpControl({ caseDetail }: { caseDetail: CaseDetail }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const reportFailureIfUnfocused = useFailureToast(caseDetail, 'followUp');
  const followUpChange = useFollowUpChange(
    caseDetail,
    () => setIsSheetOpen(false),
    reportFailureIfUnfocused,
  );

  function closeSheet() {
    setIsSheetOpen(false);
    followUpChange.clearError();
  }

  const errorNotice = (
    <CaseWriteErrorNotice
      caseId={caseDetail.id}
      title={t('caseDetail.followUp.failed')}
      action={followUpChange}
    />
  );
  return (
    <>
      <FollowUpRow
        summary={caseDetail}
        onPress={caseDetail.can_edit ? () => setIsSheetOpen(true) : undefined}
      />
      {!isSheetOpen && followUpChange.error !== undefined && (
        <View style={styles.notice}>{errorNotice}</View>
      )}
      <BottomSheet
        isVisible={isSheetOpen && caseDetail.can_edit}
        title={t('caseDetail.followUp.title')}
        subtitle={t('caseDetail.followUp.subtitle')}
        onClose={closeSheet}
        onHidden={() => setIsSheetOpen(false)}
      >
        {errorNotice}
        {followUpChange.isRunning && <ProgressLabel label={t('caseDetail.followUp.saving')} />}
        <FollowUpOptions
          currentDate={caseDetail.follow_up_date}
          onSelect={followUpChange.startAction}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: space.lg },
});
