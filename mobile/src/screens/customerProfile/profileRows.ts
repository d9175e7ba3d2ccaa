import type { CaseSummary } from '../../domain/models';

export type ProfileRow =
  | { kind: 'openHeader' }
  | { kind: 'openCase'; summary: CaseSummary }
  | { kind: 'pastHeader' }
  | { kind: 'pastCase'; summary: CaseSummary; isFirst: boolean; isLast: boolean };

export function buildOpenRows(cases: CaseSummary[] = []): ProfileRow[] {
  return [
    { kind: 'openHeader' },
    ...cases.map((summary): ProfileRow => ({ kind: 'openCase', summary })),
  ];
}

export function buildPastRows(cases: CaseSummary[] = []): ProfileRow[] {
  const caseRows = cases.map((summary, index): ProfileRow => ({
    kind: 'pastCase',
    summary,
    isFirst: index === 0,
    isLast: index === cases.length - 1,
  }));
  return [{ kind: 'pastHeader' }, ...caseRows];
}

/** A case that was just closed is in both sections until both have been refetched. */
export function getRowKey(row: ProfileRow): string {
  return 'summary' in row ? `${row.kind}/${row.summary.id}` : row.kind;
}
