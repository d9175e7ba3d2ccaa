import { showToast } from '../../components/Toast';
import { i18n } from '../../i18n';

/** The rejection handler for a write to the phone's storage. */
export function reportStorageFailure(): void {
  showToast({ icon: 'error', message: i18n.t('common.storageFailed') });
}
