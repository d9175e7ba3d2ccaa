import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CaseOverview } from './CaseOverview';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useCachedCaseSummary, useCase } from '../../hooks/useCase';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { getErrorCode } from '../../services/api/CrmError';
import { OfflineBanner } from '../common/OfflineBanner';
import { ScreenFallback } from '../common/ScreenFallback';
import { useRefreshControl } from '../common/useRefreshControl';
import { CaseTimeline, type CaseTimelineRef } from '../notes/CaseTimeline';
import { NoteComposer } from '../notes/NoteComposer';

export function CaseDetailScreen(props: ScreenProps<'CaseDetail'>) {
  // Navigating to another case while this route is on top changes only its parameters.
  return <CaseDetailContent key={props.route.params.caseId} {...props} />;
}

function CaseDetailContent({ route, navigation }: ScreenProps<'CaseDetail'>) {
  const { caseId } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useCase(caseId);
  const cachedSummary = useCachedCaseSummary(caseId);
  const refreshControl = useRefreshControl(query.refetch);
  const timelineRef = useRef<CaseTimelineRef>(null);
  const summary = query.data ?? cachedSummary;
  const isClosed = summary?.status === 'closed';
  // The server accepts notes on a closed case, so a note begun before it closed can be sent.
  const isClosedWithDraft = useStore(
    useSession().noteDrafts,
    (drafts) => isClosed && caseId in drafts,
  );

  if (!summary || getErrorCode(query.error) === 'not_found') {
    return (
      <Screen>
        <StackHeader title={t('caseDetail.title')} />
        <OfflineBanner />
        <ScreenFallback
          query={query}
          skeletonCardCount={3}
          notFoundTitle={t('caseDetail.notFound')}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <StackHeader title={summary.case_number}>
        {!isClosed && (
          <TextButton
            label={t('caseDetail.edit')}
            disabled={!isOnline || !query.data?.can_edit}
            onPress={() => navigation.navigate('CaseForm', { caseId })}
          />
        )}
      </StackHeader>
      <OfflineBanner updatedAt={query.dataUpdatedAt} message={t('caseDetail.offline')} />
      <CaseTimeline
        ref={timelineRef}
        caseId={caseId}
        caseDetail={query.data}
        refreshControl={refreshControl}
        header={
          <CaseOverview
            summary={summary}
            query={query}
            hasNoteDraft={isClosedWithDraft}
            onRevealProducts={(offset) => timelineRef.current?.scrollToOffset({ offset })}
          />
        }
      />
      {(!isClosed || isClosedWithDraft) && (
        <NoteComposer caseId={caseId} caseNumber={summary.case_number} />
      )}
    </Screen>
  );
}
