import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CaseLink } from './CaseLink';
import { Card, Divider } from '../../components/Card';
import { Text } from '../../components/Text';
import { useStoreCalendar } from '../../hooks/useStoreCalendar';
import { formatTimestamp } from '../../i18n/dateFormat';
import type { QueuedNote } from '../../services/uploads/queuedNote';
import { space } from '../../theme';
import { summarizeCall } from '../notes/eventSummary';
import { NoteFiles } from '../notes/files/NoteFiles';
import { QueuedNoteActions } from '../notes/QueuedNoteActions';
import { QueuedNoteState } from '../notes/QueuedNoteState';

export function QueuedNoteCard({ queuedNote }: { queuedNote: QueuedNote }) {
  const { caseId, caseNumber, body, callOutcome, files, queuedAt } = queuedNote;
  const { t } = useTranslation();
  const calendar = useStoreCalendar();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <CaseLink
          caseId={caseId}
          caseNumber={caseNumber}
          caption={formatTimestamp(t, queuedAt, calendar)}
          style={styles.caseLink}
        />
        <QueuedNoteState queuedNote={queuedNote} />
      </View>
      <Divider />
      {callOutcome && <Text>{summarizeCall(t, callOutcome).title}</Text>}
      {body !== '' && <Text selectable>{body}</Text>}
      <NoteFiles queuedNote={queuedNote} />
      {files.some(({ state }) => state === 'discarding') && (
        <Text variant="caption" color="textSecondary">
          {t('uploads.removalPending')}
        </Text>
      )}
      <QueuedNoteActions queuedNote={queuedNote} visibility="always" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, marginBottom: space.md, paddingVertical: space.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  caseLink: { flexGrow: 1 },
});
