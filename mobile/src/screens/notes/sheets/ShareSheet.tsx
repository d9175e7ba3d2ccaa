import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NoteSheetProps } from './noteSheetContext';
import type { ShareItem } from './unsentContent';
import { useItemSharing } from './useItemSharing';
import { BottomSheet } from '../../../components/BottomSheet';
import { MenuRow } from '../../../components/MenuRow';
import { formatFileName } from '../../../domain/fileFormat';
import { getFileIcon } from '../files/noteFile';

export function ShareSheet({ items, ...sheetProps }: NoteSheetProps & { items: ShareItem[] }) {
  const { t } = useTranslation();
  const shareItem = useItemSharing();
  const selectedItem = useRef<ShareItem>(undefined);

  function selectItem(item: ShareItem) {
    selectedItem.current = item;
    sheetProps.onClose();
  }

  function shareSelectedItem() {
    if (selectedItem.current) shareItem(selectedItem.current);
    selectedItem.current = undefined;
  }

  return (
    <BottomSheet {...sheetProps} title={t('uploads.shareTitle')} onHidden={shareSelectedItem}>
      <View>
        {items.map((item, index) => (
          <MenuRow
            key={index}
            icon={'text' in item ? 'notes' : getFileIcon(item.file.mime)}
            tone="neutral"
            label={'text' in item ? t('uploads.shareText') : formatFileName(item.file.name)}
            onPress={() => selectItem(item)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
