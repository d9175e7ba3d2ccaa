/** The file name limit of Android and iOS. One Devanagari character takes 3 bytes. */
const maxFileNameBytes = 255;

const countUtf8Bytes = (text: string) => new TextEncoder().encode(text).length;

/** Shortens `fileName` to the limit. It keeps the extension, from which iOS infers the type. */
export function truncateFileNameToBytes(fileName: string): string {
  const extension = /\.\w{1,16}$/.exec(fileName)?.[0] ?? '';
  const stemCodePoints = Array.from(fileName.slice(0, fileName.length - extension.length));
  while (countUtf8Bytes(stemCodePoints.join('') + extension) > maxFileNameBytes) {
    stemCodePoints.pop();
  }
  return stemCodePoints.join('') + extension;
}
