import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatFileName, formatFileSize } from '../../domain/fileFormat';
import type { StoredFile } from '../../domain/localFile';
import { createStyleHook, radii, sizes, space } from '../../theme';
import { LocalImage } from '../notes/files/LocalImage';
import { getFileIcon, isImageMime } from '../notes/files/noteFile';

export function DraftFileRow({ file }: { file: StoredFile }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.preview}>
        {isImageMime(file.mime) ? (
          <LocalImage relativePath={file.relativePath} />
        ) : (
          <Icon name={getFileIcon(file.mime)} size={24} />
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="labelMedium">{formatFileName(file.name)}</Text>
        <Text variant="caption" color="textSecondary">
          {formatFileSize(file.sizeBytes)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  preview: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.badge,
    backgroundColor: colors.fill,
  },
  texts: { flex: 1 },
}));
