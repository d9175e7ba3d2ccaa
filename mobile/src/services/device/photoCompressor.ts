import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { fitPhotoSize } from '../../domain/photoSize';

export interface PhotoCompressor {
  /** Returns a JPEG within the size limit. Re-encoding also removes location metadata. */
  compressPhoto(uri: string): Promise<{ uri: string; sizeBytes: number }>;
}

export const nativePhotoCompressor: PhotoCompressor = {
  async compressPhoto(uri) {
    // The rendered image is upright, whereas the camera may report the sensor's dimensions.
    const original = await ImageManipulator.manipulate(uri).renderAsync();
    const resized = await ImageManipulator.manipulate(original)
      .resize(fitPhotoSize(original))
      .renderAsync();
    const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
    original.release();
    resized.release();
    return { uri: saved.uri, sizeBytes: new File(saved.uri).size };
  },
};
