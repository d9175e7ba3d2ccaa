import { useTranslation } from 'react-i18next';

import { statusAppearances } from './caseAppearance';
import { Badge } from '../../components/Badge';
import type { CaseStatus } from '../../domain/models';

export function CaseStatusBadge({ status }: { status: CaseStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`cases.status.${status}`)} {...statusAppearances[status]} />;
}
