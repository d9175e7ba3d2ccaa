import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DraftSection } from './DraftSection';
import { QueuedNoteCard } from './QueuedNoteCard';
import { QueuedProductCard } from './QueuedProductCard';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useDrafts } from '../../hooks/useDrafts';
import { useProductAdditions } from '../../hooks/useProductAdditions';
import { useQueuedNotes } from '../../hooks/useQueuedNotes';
import type { QueuedNote } from '../../services/uploads/queuedNote';
import { space } from '../../theme';
import { OfflineBanner } from '../common/OfflineBanner';
import { NoteSheetProvider } from '../notes/sheets/NoteSheetProvider';

const renderNote: ListRenderItem<QueuedNote> = ({ item }) => <QueuedNoteCard queuedNote={item} />;
const getNoteKey = (note: QueuedNote) => note.idempotencyKey;

export function UploadQueueScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const queuedNotes = useQueuedNotes();
  const productAdditions = useProductAdditions();
  const drafts = useDrafts();
  const isEmpty = [queuedNotes, productAdditions, drafts].every((items) => items.length === 0);
  return (
    <Screen>
      <StackHeader title={t('uploads.title')} />
      <OfflineBanner message={t('uploads.offline')} />
      <NoteSheetProvider>
        {isEmpty ? (
          <EmptyState
            icon="cloud-done"
            tone="secondary"
            title={t('uploads.emptyTitle')}
            message={t('uploads.emptyMessage')}
          />
        ) : (
          <FlashList
            data={queuedNotes}
            renderItem={renderNote}
            keyExtractor={getNoteKey}
            ListFooterComponent={
              <>
                {productAdditions.map((addition) => (
                  <QueuedProductCard key={addition.idempotencyKey} addition={addition} />
                ))}
                <DraftSection drafts={drafts} />
              </>
            }
            contentContainerStyle={{
              paddingHorizontal: space.lg,
              paddingTop: space.md,
              paddingBottom: insets.bottom,
            }}
          />
        )}
      </NoteSheetProvider>
    </Screen>
  );
}
