import { useTranslation } from 'react-i18next';

import { StatisticsBand } from '../../components/StatisticsBand';
import type { Workload } from '../../domain/models';

function sumCounts(workloads: Workload[], field: 'open_count' | 'overdue_count'): number {
  return workloads.reduce((total, workload) => total + workload[field], 0);
}

export function TeamTotals({ workloads }: { workloads: Workload[] }) {
  const { t } = useTranslation();
  const formerStaff = workloads.filter((workload) => workload.has_left);
  const totals = [
    { label: t('team.totals.open'), value: sumCounts(workloads, 'open_count') },
    { label: t('team.totals.overdue'), value: sumCounts(workloads, 'overdue_count') },
    { label: t('team.totals.toReassign'), value: sumCounts(formerStaff, 'open_count') },
  ];
  return <StatisticsBand statistics={totals} />;
}
