import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { TimelineEntry } from './timelineEntries';

/** Announces each note that is queued or delivered, and reports each newly queued comment. */
export function useSendFeedback(entries: TimelineEntry[], onCommentQueued: () => void): void {
  const { t } = useTranslation();
  const previousEntries = useRef(entries);

  const reportChanges = useEffectEvent(() => {
    const previousByKey = new Map(previousEntries.current.map((entry) => [entry.key, entry]));
    for (const { key, note, queuedNote } of entries.filter((entry) => entry.type === 'note')) {
      const previous = previousByKey.get(key);
      if (!previous && queuedNote) {
        AccessibilityInfo.announceForAccessibility(t('uploads.noteState.pending'));
        if (!queuedNote.callOutcome) onCommentQueued();
      } else if (previous?.type === 'note' && !previous.note && note) {
        AccessibilityInfo.announceForAccessibility(t('uploads.noteState.sent'));
      }
    }
  });

  useEffect(() => {
    reportChanges();
    previousEntries.current = entries;
  }, [entries]);
}
