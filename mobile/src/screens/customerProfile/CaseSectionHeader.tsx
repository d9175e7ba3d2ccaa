import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { space } from '../../theme';
import { SectionFallback, type SectionFallbackProps } from '../common/SectionFallback';

interface CaseSectionHeaderProps {
  title: string;
  emptyMessage: string;
  /** Undefined until the cases have loaded. */
  rowCount: number | undefined;
  query: SectionFallbackProps['query'];
}

/** The title of a section of cases, with the reason when the section has no rows. */
export function CaseSectionHeader({
  title,
  emptyMessage,
  rowCount,
  query,
}: CaseSectionHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <SectionHeader title={title} />
      {rowCount === undefined && (
        <SectionFallback query={query} offlineMessage={t('customers.profile.casesNotCached')} />
      )}
      {rowCount === 0 && (
        <Card>
          <Text color="textSecondary">{emptyMessage}</Text>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingTop: space.xs, paddingBottom: space.sm },
});
