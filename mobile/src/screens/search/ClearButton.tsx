import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';

export function ClearButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="cancel"
      color="textSecondary"
      accessibleName={t('search.clear')}
      onPress={onPress}
    />
  );
}
