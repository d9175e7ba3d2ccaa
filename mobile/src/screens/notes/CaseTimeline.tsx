import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useMemo, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View, type RefreshControlProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CaseDetail } from '../../domain/models';
import { useCaseNotes } from '../../hooks/useCaseNotes';
import { useQueuedNotes } from '../../hooks/useQueuedNotes';
import { space } from '../../theme';
import { PagingFooter } from '../common/PagingFooter';
import { NoteSheetProvider } from './sheets/NoteSheetProvider';
import { buildTimelineEntries, type TimelineEntry } from './timelineEntries';
import { TimelineRow } from './TimelineRow';
import { useSendFeedback } from './useSendFeedback';

export type CaseTimelineRef = FlashListRef<TimelineEntry>;

interface CaseTimelineProps {
  ref: RefObject<CaseTimelineRef | null>;
  caseId: string;
  caseDetail: CaseDetail | undefined;
  header: ReactElement;
  refreshControl: ReactElement<RefreshControlProps>;
}

const renderEntry: ListRenderItem<TimelineEntry> = ({ item }) => <TimelineRow entry={item} />;
const getEntryKey = (entry: TimelineEntry) => entry.key;
const getEntryType = (entry: TimelineEntry) =>
  entry.type === 'note' ? (entry.note?.kind ?? 'comment') : entry.type;

/** The scrolling content of Case Detail: `header`, and then the notes, newest first. */
export function CaseTimeline({
  ref,
  caseId,
  caseDetail,
  header,
  refreshControl,
}: CaseTimelineProps) {
  const queuedNotes = useQueuedNotes(caseId);
  const { notes, pagesQuery, requestNextPage } = useCaseNotes(caseId);
  const hasOlderNotes = pagesQuery.hasNextPage;
  const entries = useMemo(
    () => buildTimelineEntries({ caseDetail, notes, queuedNotes, hasOlderNotes }),
    [caseDetail, notes, queuedNotes, hasOlderNotes],
  );
  useSendFeedback(entries, () => void ref.current?.scrollToIndex({ index: 0, animated: true }));

  return (
    <NoteSheetProvider>
      <FlashList
        ref={ref}
        data={entries}
        renderItem={renderEntry}
        keyExtractor={getEntryKey}
        getItemType={getEntryType}
        ListHeaderComponent={header}
        ListFooterComponent={
          <>
            {caseDetail && <PagingFooter query={pagesQuery} />}
            <BottomSpacer />
          </>
        }
        onEndReached={requestNextPage}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        testID="case-timeline"
      />
    </NoteSheetProvider>
  );
}

/** The keyboard and the note input above it cover the list without resizing it. */
function BottomSpacer() {
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const insets = useSafeAreaInsets();
  return <View style={{ height: Math.max(keyboardHeight, insets.bottom) }} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
