import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FileStatusLabel } from './FileStatusLabel';
import { LocalImage } from './LocalImage';
import type { NoteFile } from './noteFile';
import { useFileControl } from './useFileControl';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook, maxFontScale, radii, space } from '../../../theme';
import { AttachmentImage } from '../../common/AttachmentImage';

const tileWidth = 88;

export function ImageTile({ file }: { file: NoteFile }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { status, controlProps } = useFileControl(file);
  // The local image stays beneath the thumbnail, so the tile is not blank while that loads.
  const [initialPath] = useState(file.queuedFile?.relativePath);
  const localPath = file.queuedFile?.relativePath ?? initialPath;
  const width = tileWidth * Math.min(fontScale, maxFontScale);
  return (
    <Touchable {...controlProps} style={[styles.tile, { width }]}>
      <View style={styles.preview}>
        {localPath !== undefined && <LocalImage key={localPath} relativePath={localPath} />}
        {file.attachment?.has_thumbnail && (
          <AttachmentImage
            attachmentId={file.attachment.id}
            variant="thumbnail"
            style={StyleSheet.absoluteFill}
            fallback={localPath === undefined && <Icon name="image" size={28} />}
          />
        )}
      </View>
      <FileStatusLabel {...status} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: { gap: space.xs },
  preview: {
    aspectRatio: 8 / 7,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
}));
