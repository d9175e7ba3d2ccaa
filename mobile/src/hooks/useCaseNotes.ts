import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';

import { cursorPaging } from './cursorPaging';
import { buildCaseQueryOptions } from './useCase';
import { useNextPageRequest } from './useNextPageRequest';
import { useSession } from './useSession';
import type { CaseDetail, NoteList } from '../domain/models';
import { appendOlderNotes, refetchFirstPage } from '../domain/notePages';
import { transientGcTimeMs } from '../services/cache/queryClient';
import { queryKeys } from '../services/cache/queryKeys';

/** Starts from the notes in `caseDetail`, and sends no request while those are all there are. */
function useNotePages(caseId: string, caseDetail: CaseDetail | undefined) {
  const { api } = useSession();
  const fetchPage = (cursor: string) => api.listNotes(caseId, cursor);
  return useInfiniteQuery({
    queryKey: queryKeys.caseNotes(caseId),
    queryFn: ({ client, queryKey, pageParam }): Promise<NoteList> => {
      const firstPage = client.getQueryData<InfiniteData<NoteList>>(queryKey)?.pages[0];
      return firstPage && pageParam === cursorPaging.initialPageParam
        ? refetchFirstPage(fetchPage, firstPage)
        : fetchPage(pageParam);
    },
    ...cursorPaging,
    initialData: caseDetail && {
      pages: [{ items: caseDetail.notes, next_cursor: caseDetail.notes_next_cursor }],
      pageParams: [cursorPaging.initialPageParam],
    },
    enabled: Boolean(caseDetail?.notes_next_cursor),
    gcTime: transientGcTimeMs,
  });
}

/** Returns the loaded notes of a case, newest first. `useCase` fetches the newest of them. */
export function useCaseNotes(caseId: string) {
  const { api } = useSession();
  // The queue caches a sent note and then drops it. A prop would deliver the note a render late.
  const { data: caseDetail } = useQuery({ ...buildCaseQueryOptions(api, caseId), enabled: false });
  const pagesQuery = useNotePages(caseId, caseDetail);
  const { data } = pagesQuery;
  const requestNextPage = useNextPageRequest(pagesQuery, data?.pages.length ?? 0);

  const notes = useMemo(
    () =>
      appendOlderNotes(caseDetail?.notes ?? [], data?.pages.flatMap((page) => page.items) ?? []),
    [caseDetail?.notes, data],
  );
  return { notes, pagesQuery, requestNextPage };
}
