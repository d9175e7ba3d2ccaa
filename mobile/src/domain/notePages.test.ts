import type { Note } from './models';
import { appendOlderNotes, refetchFirstPage } from './notePages';

function buildNotes(...ids: number[]): Note[] {
  return ids.map((id) => ({
    id: String(id),
    case_id: 'case',
    author_id: 'author',
    author_name: 'Kavya Iyer',
    kind: 'comment',
    body: '',
    created_at: '2027-01-08T06:10:00Z',
    attachments: [],
  }));
}

describe('refetchFirstPage', () => {
  test('extends to the last loaded note and keeps its cursor', async () => {
    const fetchPage = jest
      .fn()
      .mockResolvedValueOnce({ items: buildNotes(5, 4), next_cursor: 'after-4' })
      .mockResolvedValueOnce({ items: buildNotes(3, 2), next_cursor: 'after-2' });
    const page = await refetchFirstPage(fetchPage, {
      items: buildNotes(4, 3),
      next_cursor: 'after-3',
    });
    expect(page).toEqual({ items: buildNotes(5, 4, 3), next_cursor: 'after-3' });
  });

  test('reads to the end when no note was loaded', async () => {
    const fetchPage = jest
      .fn()
      .mockResolvedValueOnce({ items: buildNotes(3, 2), next_cursor: 'after-2' })
      .mockResolvedValueOnce({ items: buildNotes(1), next_cursor: null });
    const page = await refetchFirstPage(fetchPage, { items: [], next_cursor: null });
    expect(page).toEqual({ items: buildNotes(3, 2, 1), next_cursor: null });
  });
});

test.each([
  ['equally recent', [4, 3, 2, 1]],
  ['staler', [3, 2, 1]],
  ['newer', [5, 4, 3, 2, 1]],
  ['disjoint', [2, 1]],
])('appendOlderNotes keeps the order when the pages are %s', (_relation, pagedIds) => {
  expect(appendOlderNotes(buildNotes(4, 3), buildNotes(...pagedIds))).toEqual(
    buildNotes(4, 3, 2, 1),
  );
});
