import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { WorkloadBar } from './WorkloadBar';
import { WorkloadSummary } from './WorkloadSummary';
import { RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Workload } from '../../domain/models';
import { space } from '../../theme';

interface WorkloadSectionProps {
  title: string;
  hint?: string;
  workloads: Workload[];
  maxOpenCount: number;
}

export function WorkloadSection({ title, hint, workloads, maxOpenCount }: WorkloadSectionProps) {
  const navigation = useNavigation();
  if (workloads.length === 0) return null;

  function openTeamMember({ id, display_name: displayName }: Workload) {
    navigation.navigate('TeamMember', { staffId: id, displayName });
  }

  return (
    <View>
      <SectionHeader title={title} />
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
      <RowCard style={styles.card}>
        {workloads.map((workload) => (
          <Touchable key={workload.id} onPress={() => openTeamMember(workload)} style={styles.row}>
            <WorkloadSummary workload={workload}>
              <WorkloadBar workload={workload} maxOpenCount={maxOpenCount} />
            </WorkloadSummary>
            <Icon name="chevron-right" />
          </Touchable>
        ))}
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: 14 },
});
