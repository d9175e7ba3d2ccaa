import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { NewCaseButton } from './NewCaseButton';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useCaseList } from '../../hooks/useCaseList';
import { useProfile } from '../../hooks/useSession';
import { CaseRow } from '../common/CaseRow';
import { OfflineBanner } from '../common/OfflineBanner';

export function CaseListScreen({ scope }: { scope: 'store' | 'mine' }) {
  const { t } = useTranslation();
  const { store } = useProfile();
  const query = useCaseList({ scope });
  return (
    <Screen>
      <TabHeader
        title={t(scope === 'store' ? 'common.tabs.StoreCases' : 'common.tabs.MyCases')}
        subtitle={store.name}
      />
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <FlashList
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CaseRow summary={item} />}
      />
      <NewCaseButton />
    </Screen>
  );
}
