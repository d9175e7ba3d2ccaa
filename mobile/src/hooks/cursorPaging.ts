/** Options of an infinite query over `next_cursor`. An empty cursor requests the first page. */
export const cursorPaging = {
  initialPageParam: '',
  getNextPageParam: (page: { next_cursor: string | null }) => page.next_cursor,
};
