import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useAnnouncement } from '../../../components/useAnnouncement';

export function UnknownProductQuestion({ code }: { code: string }) {
  const { t } = useTranslation();
  const question = t('products.unknown.question');
  useAnnouncement(question);
  return (
    <Notice
      tone="warning"
      icon="help"
      title={question}
      message={t('products.unknown.message', { code })}
    />
  );
}
