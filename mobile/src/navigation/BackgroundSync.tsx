import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/Toast';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useOfflinePrefetch } from '../hooks/useOfflinePrefetch';
import { useProfileSync } from '../hooks/useProfileSync';
import { useUploadQueueSync } from '../hooks/useUploadQueueSync';

/** Runs the session's background work. It renders nothing, so its updates render no screen. */
export function BackgroundSync() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function showAssignmentToast(caseIds: string[]) {
    const navigationAction =
      caseIds.length === 1
        ? StackActions.push('CaseDetail', { caseId: caseIds[0] })
        : StackActions.popTo('Tabs', { screen: 'MyCases' });
    showToast({
      icon: 'assignment-ind',
      message: t('cases.assignedToYou', { count: caseIds.length }),
      action: { label: t('common.open'), onPress: () => navigation.dispatch(navigationAction) },
    });
  }

  useProfileSync();
  useUploadQueueSync();
  useOfflinePrefetch();
  useLiveUpdates(showAssignmentToast);
  return null;
}
