import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { showToast } from '../../components/Toast';
import { callOutcomes, type CallOutcome } from '../../domain/models';
import { useCachedCaseSummary } from '../../hooks/useCase';
import { useSession } from '../../hooks/useSession';
import { startedCallKey } from '../../state/startedCall';
import { reportStorageFailure } from '../common/reportStorageFailure';

const outcomeIcons: Record<CallOutcome, IconName> = {
  reached: 'phone-in-talk',
  no_answer: 'phone-missed',
  call_back_later: 'phone-callback',
};

/** Opens behind the dialer, so it is waiting when the user returns from the call. */
export function CallOutcomeSheet() {
  const { t } = useTranslation();
  const { startedCalls, uploadQueue } = useSession();
  const startedCall = useStore(startedCalls, (records) => records[startedCallKey]);

  // The sheet keeps its subtitle while it closes.
  const [displayedCall, setDisplayedCall] = useState(startedCall);
  if (startedCall && startedCall !== displayedCall) setDisplayedCall(startedCall);
  const customerName = useCachedCaseSummary(displayedCall?.caseId ?? '')?.customer.name;

  async function recordOutcome(callOutcome: CallOutcome) {
    if (!startedCall) return;
    const { idempotencyKey, caseId, caseNumber } = startedCall;
    await uploadQueue.enqueueNote({
      idempotencyKey,
      caseId,
      caseNumber,
      callOutcome,
      body: '',
      files: [],
    });
    await startedCalls.removeRecord(startedCallKey);
    showToast({ message: t('cases.callRecorded', { caseNumber }) });
  }

  return (
    <BottomSheet
      isVisible={startedCall !== undefined}
      icon="call"
      tone="secondary"
      title={t('cases.callOutcomeQuestion')}
      subtitle={[customerName, displayedCall?.caseNumber].filter(Boolean).join(' · ')}
      onClose={() => void startedCalls.removeRecord(startedCallKey).catch(reportStorageFailure)}
    >
      {callOutcomes.map((outcome) => (
        <Button
          key={outcome}
          variant="tonal"
          icon={outcomeIcons[outcome]}
          label={t(`cases.callOutcome.${outcome}`)}
          onPress={() => void recordOutcome(outcome).catch(reportStorageFailure)}
        />
      ))}
    </BottomSheet>
  );
}
