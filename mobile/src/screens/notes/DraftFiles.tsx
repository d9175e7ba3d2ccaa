import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { formatFileSize } from '../../domain/fileFormat';
import type { StoredFile } from '../../domain/localFile';
import { createStyleHook, radii, sizes, space } from '../../theme';
import { LocalImage } from './files/LocalImage';
import { getFileIcon, isImageMime } from './files/noteFile';

interface DraftFilesProps {
  files: StoredFile[];
  onRemove: (relativePath: string) => void;
}

/** The newest file comes first, so that it is in view when it is added. */
export function DraftFiles({ files, onRemove }: DraftFilesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return [...files].reverse().map(({ relativePath, name, mime, sizeBytes }) => (
    <View key={relativePath} style={styles.file}>
      <View style={styles.preview}>
        {isImageMime(mime) ? (
          <LocalImage relativePath={relativePath} />
        ) : (
          <Icon name={getFileIcon(mime)} size={24} />
        )}
      </View>
      {!isImageMime(mime) && (
        <View accessible style={styles.texts}>
          <Text variant="labelSmall" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatFileSize(sizeBytes)}
          </Text>
        </View>
      )}
      <IconButton
        icon="close"
        color="textSecondary"
        accessibleName={t('notes.removeFile', { fileName: name })}
        onPress={() => onRemove(relativePath)}
      />
    </View>
  ));
}

const useStyles = createStyleHook((colors) => ({
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
    paddingVertical: space.xs,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  preview: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.badge,
    backgroundColor: colors.surface,
  },
  texts: { maxWidth: 104, marginLeft: space.sm },
}));
