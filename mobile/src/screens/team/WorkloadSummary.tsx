import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { IconLabel } from '../../components/IconLabel';
import { Text } from '../../components/Text';
import type { Workload } from '../../domain/models';
import { useProfile } from '../../hooks/useSession';
import { space } from '../../theme';

interface WorkloadSummaryProps {
  workload: Workload;
  /** Shown below the counts. */
  children?: ReactNode;
}

/** A person's avatar, name, role and case counts. */
export function WorkloadSummary({ workload, children }: WorkloadSummaryProps) {
  const { t } = useTranslation();
  const { display_name: name, open_count: openCount, overdue_count: overdueCount } = workload;
  const isCurrentUser = workload.id === useProfile().id;
  const roleLabel = workload.has_left ? t('team.hasLeft') : t(`common.role.${workload.role}`);
  return (
    <View style={styles.summary}>
      <Avatar name={name} tone={workload.has_left ? 'warning' : 'info'} />
      <View style={styles.details}>
        <View>
          <Text variant="label" numberOfLines={2}>
            {isCurrentUser ? t('team.nameWithYou', { name }) : name}
          </Text>
          <View style={styles.counts}>
            <Text variant="caption" color="textSecondary">
              {`${roleLabel} · ${t('team.openCount', { count: openCount })}`}
            </Text>
            {overdueCount > 0 && (
              <IconLabel
                icon="alarm"
                color="error"
                label={t('team.overdueCount', { overdueCount })}
              />
            )}
          </View>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  details: { flex: 1, gap: space.sm },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
