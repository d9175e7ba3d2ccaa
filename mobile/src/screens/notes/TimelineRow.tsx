import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EventRow } from './EventRow';
import { NoteRow } from './NoteRow';
import type { TimelineEntry } from './timelineEntries';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import type { CaseDetail } from '../../domain/models';
import { useProfile } from '../../hooks/useSession';
import { useStoreCalendar } from '../../hooks/useStoreCalendar';
import { formatTime } from '../../i18n/dateFormat';
import { space } from '../../theme';

export function TimelineRow({ entry }: { entry: TimelineEntry }) {
  switch (entry.type) {
    case 'heading':
      return <HeadingRow hasNoNotes={entry.hasNoNotes} />;
    case 'note':
      return <NoteRow entry={entry} />;
    case 'caseCreated':
      return <CaseCreatedRow caseDetail={entry.caseDetail} />;
  }
}

function HeadingRow({ hasNoNotes }: { hasNoNotes: boolean }) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <SectionHeader title={t('notes.title')} />
      {hasNoNotes && (
        <Text color="textSecondary" style={styles.emptyText}>
          {t('notes.empty')}
        </Text>
      )}
    </View>
  );
}

function CaseCreatedRow({ caseDetail }: { caseDetail: CaseDetail }) {
  const { t } = useTranslation();
  const calendar = useStoreCalendar();
  const isCreator = useProfile().id === caseDetail.created_by;
  const creator = isCreator ? t('common.you') : caseDetail.created_by_name;
  return (
    <EventRow
      icon="add"
      tone="neutral"
      title={t('notes.caseCreated')}
      caption={`${creator} · ${formatTime(t, caseDetail.created_at, calendar)}`}
      isLast
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.md, paddingBottom: space.sm },
  emptyText: { marginBottom: space.sm },
});
