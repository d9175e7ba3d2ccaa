import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { fitPhotoSize } from '../../domain/photoSize';

export interface PhotoCompressor {
  /** Returns a JPEG copy within the size limit. Re-encoding also removes location metadata. */
  compressPhoto(uri: string): Promise<{ uri: string; sizeBytes: number }>;
}

export const nativePhotoCompressor: PhotoCompressor = {
  async compressPhoto(uri) {
    const context = ImageManipulator.manipulate(uri);
    let original, resized;
    try {
      // The rendered image is upright, whereas the camera may report the sensor's dimensions.
      original = await context.renderAsync();
      resized = await context.resize(fitPhotoSize(original)).renderAsync();
      const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
      return { uri: saved.uri, sizeBytes: new File(saved.uri).size };
    } finally {
      // Each holds a native bitmap, 48 MB for a 12-megapixel photo, until it is released.
      for (const sharedObject of [context, original, resized]) sharedObject?.release();
    }
  },
};
