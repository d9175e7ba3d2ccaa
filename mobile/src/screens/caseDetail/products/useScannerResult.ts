import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { ScreenProps, StackRoutes } from '../../../navigation/routes';

type ScannerResult = NonNullable<StackRoutes['CaseDetail']['scannerResult']>;

/** Calls `onResult` once for each result that the Scanner returns to Case Detail. */
export function useScannerResult(onResult: (result: ScannerResult) => void): void {
  const navigation = useNavigation<ScreenProps<'CaseDetail'>['navigation']>();
  const { scannerResult } = useRoute<ScreenProps<'CaseDetail'>['route']>().params;
  const reportResult = useEffectEvent(onResult);

  useEffect(() => {
    if (scannerResult === undefined) return;
    navigation.setParams({ scannerResult: undefined });
    reportResult(scannerResult);
  }, [navigation, scannerResult]);
}
