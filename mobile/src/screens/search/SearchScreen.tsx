import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { CaseSearch } from './CaseSearch';
import { CustomerSearch } from './CustomerSearch';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { space } from '../../theme';
import { OfflineBanner } from '../common/OfflineBanner';

export function SearchScreen() {
  const { t } = useTranslation();
  const [target, setTarget] = useState<'customer' | 'case'>('customer');
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Search')} subtitle={t('search.subtitle')} />
      <OfflineBanner message={t('search.offline')} />
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <SegmentedControl
          accessibleName={t('search.target')}
          segments={[
            { value: 'customer', label: t('search.customer.label'), icon: 'person' },
            { value: 'case', label: t('search.case.label'), icon: 'tag' },
          ]}
          value={target}
          onChange={setTarget}
        />
        {target === 'customer' ? <CustomerSearch /> : <CaseSearch />}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
});
