import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { CaseSummary } from '../../domain/models';
import { useStoreCalendar } from '../../hooks/useStoreCalendar';
import { formatTimestamp } from '../../i18n/dateFormat';
import { createStyleHook, radii, space } from '../../theme';
import { CaseStatusBadge } from '../common/CaseStatusBadge';

interface PastCaseRowProps {
  summary: CaseSummary;
  isFirst: boolean;
  isLast: boolean;
}

/** Consecutive rows look like one card, while the list still recycles each of them. */
export function PastCaseRow({ summary, isFirst, isLast }: PastCaseRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useStoreCalendar();
  const styles = useStyles();
  return (
    <View style={[styles.surface, isFirst && styles.firstSurface, isLast && styles.lastSurface]}>
      {!isFirst && <Divider />}
      <Touchable
        onPress={() => navigation.navigate('CaseDetail', { caseId: summary.id })}
        style={styles.row}
      >
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={2}>
            {summary.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {`${summary.case_number} · ${formatTimestamp(t, summary.created_at, calendar)}`}
          </Text>
        </View>
        <CaseStatusBadge status={summary.status} />
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  surface: { paddingHorizontal: space.lg, backgroundColor: colors.surface },
  firstSurface: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastSurface: {
    marginBottom: space.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  texts: { flex: 1 },
}));
