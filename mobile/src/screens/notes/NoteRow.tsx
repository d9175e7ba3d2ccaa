import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EventRow } from './EventRow';
import { summarizeCall, summarizeNote } from './eventSummary';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useProfile } from '../../hooks/useSession';
import { useStoreCalendar } from '../../hooks/useStoreCalendar';
import { formatTime } from '../../i18n/dateFormat';
import { space } from '../../theme';
import { NoteFiles } from './files/NoteFiles';
import { QueuedNoteActions } from './QueuedNoteActions';
import { QueuedNoteState } from './QueuedNoteState';
import type { TimelineEntry } from './timelineEntries';
import { TimelineRail } from './TimelineRail';

export function NoteRow({ entry }: { entry: TimelineEntry & { type: 'note' } }) {
  const { note, queuedNote } = entry;
  const { t } = useTranslation();
  const profile = useProfile();
  const calendar = useStoreCalendar();
  const { body } = note ?? queuedNote;
  const author = note && note.author_id !== profile.id ? note.author_name : t('common.you');
  const time = formatTime(t, note ? note.created_at : queuedNote.queuedAt, calendar);
  const bodyText = body !== '' && <Text selectable>{body}</Text>;
  const actions = queuedNote && (
    <QueuedNoteActions queuedNote={queuedNote} visibility="afterFailure" />
  );

  const eventSummary = note
    ? summarizeNote(t, note, profile.id)
    : queuedNote.callOutcome && summarizeCall(t, queuedNote.callOutcome);
  if (eventSummary) {
    return (
      <EventRow {...eventSummary} caption={`${author} · ${time}`}>
        {note?.kind === 'call' && bodyText}
        {!note && <QueuedNoteState queuedNote={queuedNote} />}
        {actions}
      </EventRow>
    );
  }

  const avatar = (
    <Avatar name={note?.author_name ?? profile.display_name} tone="info" size="small" />
  );
  return (
    <TimelineRail marker={avatar}>
      <Card style={styles.card}>
        <View accessible style={styles.header}>
          <Text variant="label" numberOfLines={2} style={styles.author}>
            {author}
          </Text>
          {note ? (
            <Text variant="caption" color="textSecondary">
              {time}
            </Text>
          ) : (
            <QueuedNoteState queuedNote={queuedNote} />
          )}
        </View>
        {bodyText}
        {body === '' && note?.attachments.length === 0 && (
          <Text color="textSecondary">{t('notes.attachmentRemoved')}</Text>
        )}
        <NoteFiles note={note} queuedNote={queuedNote} />
        {actions}
      </Card>
    </TimelineRail>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: 14 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  author: { flexShrink: 1 },
});
