import { View } from 'react-native';

import { FileStatusLabel } from './FileStatusLabel';
import { getFileIcon, type NoteFile } from './noteFile';
import { useFileControl } from './useFileControl';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatFileName, formatFileSize } from '../../../domain/fileFormat';
import { createStyleHook, radii, space } from '../../../theme';

export function DocumentRow({ file }: { file: NoteFile }) {
  const styles = useStyles();
  const { status, controlProps } = useFileControl(file);
  return (
    <Touchable {...controlProps} style={styles.row}>
      <IconTile icon={getFileIcon(file.mime)} />
      <View style={styles.texts}>
        <Text variant="labelMedium">{formatFileName(file.name)}</Text>
        <View style={styles.details}>
          <Text variant="caption" color="textSecondary">
            {formatFileSize(file.sizeBytes)}
          </Text>
          <FileStatusLabel {...status} />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
  },
  texts: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
}));
