import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import type { ListScope } from '../../domain/caseFilters';
import type { MatchingCases } from '../../hooks/useMatchingCases';
import { useProfile } from '../../hooks/useSession';

function formatCaseCount(t: TFunction, matches: MatchingCases, total: number): string {
  const { cases, hasCriteria, isComplete } = matches;
  if (hasCriteria && cases) {
    const counts = { matchCount: cases.length, total };
    if (isComplete) return t('caseList.matchCount', counts);
    if (cases.length > 0) return t('caseList.partialMatchCount', counts);
  }
  return t('caseList.openCount', { count: total });
}

interface CaseListHeaderProps {
  scope: ListScope;
  matches: MatchingCases;
  openCount: number | undefined;
  onSearchPress: () => void;
}

export function CaseListHeader({ scope, matches, openCount, onSearchPress }: CaseListHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, store } = useProfile();
  const countText = openCount ? formatCaseCount(t, matches, openCount) : undefined;
  const searchButton = (
    <IconButton
      icon="search"
      variant="tonal"
      accessibleName={t('caseList.search.open')}
      onPress={onSearchPress}
    />
  );

  if (scope === 'mine') {
    return (
      <TabHeader
        title={t('common.tabs.MyCases')}
        subtitle={countText ?? t('caseList.assignedToYou')}
      >
        {searchButton}
      </TabHeader>
    );
  }
  return (
    <TabHeader
      title={t('common.tabs.StoreCases')}
      subtitle={countText ? `${store.name} · ${countText}` : store.name}
    >
      {searchButton}
      {role === 'manager' && (
        <IconButton
          icon="groups"
          variant="tonal"
          accessibleName={t('team.title')}
          onPress={() => navigation.navigate('Team')}
        />
      )}
    </TabHeader>
  );
}
