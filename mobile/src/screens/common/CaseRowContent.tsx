import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { caseTypeIcons } from './caseAppearance';
import { CaseStatusBadge } from './CaseStatusBadge';
import { IconLabel } from '../../components/IconLabel';
import { Text } from '../../components/Text';
import type { CaseSummary } from '../../domain/models';
import { getShortName } from '../../domain/personName';
import { useProfile } from '../../hooks/useSession';
import { useStoreCalendar } from '../../hooks/useStoreCalendar';
import { formatTimestamp } from '../../i18n/dateFormat';
import { sizes, space } from '../../theme';

/** The texts of a case's card, with padding at the trailing edge for one control. */
export function CaseRowContent({ summary }: { summary: CaseSummary }) {
  const { t } = useTranslation();
  const calendar = useStoreCalendar();
  const isMine = summary.assignee_id === useProfile().id;
  const hasEnlargedText = useWindowDimensions().fontScale > 1;
  return (
    <View style={styles.content}>
      <View style={[styles.heading, hasEnlargedText && styles.wrapping]}>
        <View style={styles.typeAndNumber}>
          <IconLabel
            icon={caseTypeIcons[summary.type]}
            label={`${t(`cases.type.${summary.type}`)} ·`}
          />
          {/* A separate element, so that the line never breaks at the number's hyphen. */}
          <Text variant="caption" color="textSecondary">
            {summary.case_number}
          </Text>
        </View>
        <CaseStatusBadge status={summary.status} />
      </View>
      <View style={styles.details}>
        <Text variant="subheading" numberOfLines={2}>
          {summary.title}
        </Text>
        <View style={[styles.customer, hasEnlargedText && styles.wrapping]}>
          <Text variant="labelSmall" numberOfLines={1} style={styles.customerName}>
            {summary.customer.name}
          </Text>
          <Text variant="caption" color="textSecondary" style={styles.createdDate}>
            {` · ${formatTimestamp(t, summary.created_at, calendar)}`}
          </Text>
        </View>
        <View style={styles.labels}>
          <IconLabel
            icon="person"
            numberOfLines={1}
            label={isMine ? t('common.you') : getShortName(summary.assignee_name)}
          />
          {summary.priority === 'high' && (
            <IconLabel icon="flag" color="error" label={t('cases.priority.high')} />
          )}
          {summary.follow_up_state === 'due_today' && (
            <IconLabel icon="alarm" color="warning" label={t('cases.followUp.due_today')} />
          )}
          {summary.follow_up_state === 'overdue' && (
            <IconLabel icon="alarm" color="error" label={t('cases.followUp.overdue')} />
          )}
        </View>
      </View>
    </View>
  );
}

/** Positions a control in the space that `CaseRowContent` leaves for it. */
export function CaseRowAccessory({ children }: { children: ReactNode }) {
  return <View style={styles.accessory}>{children}</View>;
}

const styles = StyleSheet.create({
  content: { gap: space.xs, padding: space.md, paddingLeft: space.lg },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  wrapping: { flexWrap: 'wrap' },
  typeAndNumber: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  details: { gap: 3, paddingRight: sizes.touchTarget + space.sm },
  customer: { flexDirection: 'row' },
  customerName: { flexShrink: 1 },
  createdDate: { flexShrink: 0 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  accessory: {
    position: 'absolute',
    right: space.md,
    bottom: 20,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
