import type { CatalogSku } from './catalog';
import type { CaseStatus } from '../../mobile/src/domain/models';

/** The content of a demo case. Its store, customer, assignee and dates are assigned on loading. */
export interface CaseTemplate {
  title: string;
  description: string;
  category: string;
  status: CaseStatus;
  priority?: 'low' | 'high';
  sku?: CatalogSku;
  /** Negative for an overdue follow-up. */
  followUpInDays?: number;
  progressNote?: string;
  resolutionNote?: string;
}
