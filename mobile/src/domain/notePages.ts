import type { Note, NoteList } from './models';

/**
 * Fetches the first page again, extended down to the note that `loadedPage` ended with. The later
 * pages keep their cursors, so a new note pushes no loaded note off the end of the list.
 */
export async function refetchFirstPage(
  fetchPage: (cursor: string) => Promise<NoteList>,
  loadedPage: NoteList,
): Promise<NoteList> {
  const lastNoteId = loadedPage.items.at(-1)?.id;
  const items: Note[] = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    const lastNoteIndex = items.findIndex(({ id }) => id === lastNoteId);
    if (lastNoteIndex >= 0) return { ...loadedPage, items: items.slice(0, lastNoteIndex + 1) };
    cursor = page.next_cursor;
  }
  return { items, next_cursor: null };
}

/** Continues `newestNotes` with the older ones of `pagedNotes`. Either list may be the staler. */
export function appendOlderNotes(newestNotes: Note[], pagedNotes: Note[]): Note[] {
  const newestIds = new Set(newestNotes.map(({ id }) => id));
  const lastSharedIndex = pagedNotes.findLastIndex(({ id }) => newestIds.has(id));
  return [...newestNotes, ...pagedNotes.slice(lastSharedIndex + 1)];
}
