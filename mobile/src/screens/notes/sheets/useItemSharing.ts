import { useTranslation } from 'react-i18next';

import type { ShareItem } from './unsentContent';
import { showToast } from '../../../components/Toast';
import { useApp } from '../../../hooks/useApp';
import { useFileSharing } from '../../../hooks/useFileSharing';

export function useItemSharing(): (item: ShareItem) => void {
  const { t } = useTranslation();
  const { sharing } = useApp().device;
  const shareFile = useFileSharing();
  return function shareItem(item) {
    const result = 'text' in item ? sharing.shareText(item.text) : shareFile(item);
    result.catch(() => showToast({ icon: 'error', message: t('uploads.shareFailed') }));
  };
}
