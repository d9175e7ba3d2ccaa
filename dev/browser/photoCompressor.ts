import { readBlob } from './readBlob';
import { fitPhotoSize } from '../../mobile/src/domain/photoSize';
import type { PhotoCompressor } from '../../mobile/src/services/device/photoCompressor';

export const browserPhotoCompressor: PhotoCompressor = {
  async compressPhoto(uri) {
    const original = await createImageBitmap(await readBlob(uri));
    const { width, height } = fitPhotoSize(original);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(original, 0, 0, width, height);
    const photo = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
    return { uri: URL.createObjectURL(photo), sizeBytes: photo.size };
  },
};
