import { useTranslation } from 'react-i18next';

import { useOpenNoteSheet } from './sheets/noteSheetContext';
import type { ShareItem } from './sheets/unsentContent';
import { useItemSharing } from './sheets/useItemSharing';
import { Chip } from '../../components/Chip';

interface ShareChipProps {
  items: ShareItem[];
  accessibleName?: string;
}

/** Shares the only one of `items`, or opens a sheet to select one of several. */
export function ShareChip({ items, accessibleName }: ShareChipProps) {
  const { t } = useTranslation();
  const shareItem = useItemSharing();
  const openSheet = useOpenNoteSheet();
  const [firstItem] = items;
  if (!firstItem) return null;
  return (
    <Chip
      label={t('uploads.share')}
      accessibleName={accessibleName}
      onPress={() =>
        items.length === 1 ? shareItem(firstItem) : openSheet({ type: 'share', items })
      }
    />
  );
}
