import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { CaseDescription } from './CaseDescription';
import { Card, Divider } from '../../components/Card';
import { IconLabel } from '../../components/IconLabel';
import { Text } from '../../components/Text';
import type { CaseSummary } from '../../domain/models';
import { useCategoryTranslator } from '../../hooks/useReferenceData';
import { useProfile } from '../../hooks/useSession';
import { useStoreCalendar } from '../../hooks/useStoreCalendar';
import { formatTimestamp } from '../../i18n/dateFormat';
import { space } from '../../theme';
import { caseTypeIcons } from '../common/caseAppearance';
import { CaseStatusBadge } from '../common/CaseStatusBadge';

interface CaseSummaryCardProps {
  summary: CaseSummary;
  description?: string;
  /** The card's last row. */
  children?: ReactNode;
}

export function CaseSummaryCard({ summary, description = '', children }: CaseSummaryCardProps) {
  const { t } = useTranslation();
  const calendar = useStoreCalendar();
  const translateCategory = useCategoryTranslator();
  const isMine = summary.assignee_id === useProfile().id;
  const priority = t(`cases.priority.${summary.priority}`);
  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <View style={styles.labels}>
          <CaseStatusBadge status={summary.status} />
          <IconLabel icon={caseTypeIcons[summary.type]} label={t(`cases.type.${summary.type}`)} />
          {summary.priority === 'high' ? (
            <IconLabel icon="flag" color="error" label={priority} />
          ) : (
            <IconLabel icon="outlined-flag" label={t('caseDetail.priority', { priority })} />
          )}
        </View>
        <Text role="heading" variant="heading" selectable>
          {summary.title}
        </Text>
        {description !== '' && <CaseDescription text={description} />}
        <Divider />
        <View style={styles.fields}>
          <LabelledValue
            label={t('caseDetail.fields.category')}
            value={translateCategory(summary.category)}
            style={styles.growingField}
          />
          <LabelledValue
            label={t('caseDetail.fields.assignee')}
            value={isMine ? t('common.you') : summary.assignee_name}
            style={styles.growingField}
          />
          <LabelledValue
            label={t('caseDetail.fields.created')}
            value={formatTimestamp(t, summary.created_at, calendar)}
          />
        </View>
      </View>
      {children}
    </Card>
  );
}

interface LabelledValueProps {
  label: string;
  value: string;
  style?: ViewStyle;
}

function LabelledValue({ label, value, style }: LabelledValueProps) {
  return (
    <View accessible style={[styles.field, style]}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="labelMedium">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  content: { gap: space.sm, paddingBottom: space.md },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    rowGap: space.sm,
  },
  field: { maxWidth: '100%' },
  growingField: { flexGrow: 1 },
});
