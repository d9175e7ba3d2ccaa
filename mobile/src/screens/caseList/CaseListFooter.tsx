import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { MatchingCases } from '../../hooks/useMatchingCases';
import { space, useColors } from '../../theme';
import { PagingFooter } from '../common/PagingFooter';

/** Explains why the rows above it may not be all the matches. */
export function CaseListFooter({ matches }: { matches: MatchingCases }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  if (matches.isComplete) return null;
  if (!matches.isLocalResult) return <PagingFooter query={matches.query} />;
  if (!isOnline) {
    return <Notice tone="neutral" icon="cloud-off" title={t('caseList.savedCasesOnly')} />;
  }
  const label = t('caseList.search.inProgress');
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.progress}>
      <ActivityIndicator aria-hidden color={colors.textSecondary} />
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { alignItems: 'center', gap: space.sm, padding: space.lg },
});
