import { StyleSheet, View } from 'react-native';

import { DocumentRow } from './DocumentRow';
import { ImageTile } from './ImageTile';
import { hasImagePreview, listNoteFiles } from './noteFile';
import type { Note } from '../../../domain/models';
import type { QueuedNote } from '../../../services/uploads/queuedNote';
import { space } from '../../../theme';

export function NoteFiles({ note, queuedNote }: { note?: Note; queuedNote?: QueuedNote }) {
  const files = listNoteFiles(note, queuedNote);
  const images = files.filter(hasImagePreview);
  const documents = files.filter((file) => !hasImagePreview(file));
  return (
    <>
      {images.length > 0 && (
        <View style={styles.images}>
          {images.map((file) => (
            <ImageTile key={file.key} file={file} />
          ))}
        </View>
      )}
      {documents.map((file) => (
        <DocumentRow key={file.key} file={file} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  images: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
