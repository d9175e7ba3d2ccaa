const maxPhotoSidePixels = 2000;

interface PixelSize {
  width: number;
  height: number;
}

/** Scales the longer side down to the limit. A smaller photo keeps its size. */
export function fitPhotoSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(maxPhotoSidePixels / Math.max(width, height), 1);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
