const bytesPerKilobyte = 1024;

/** Limits `fileName` to `maxLength` code points, and keeps its extension. */
export function shortenFileName(fileName: string, maxLength: number): string {
  const codePoints = Array.from(fileName);
  if (codePoints.length <= maxLength) return fileName;
  const suffix = `…${/\.\w{1,10}$/.exec(fileName)?.[0] ?? ''}`;
  return codePoints.slice(0, maxLength - suffix.length).join('') + suffix;
}

/** Returns a name that fits within a sentence. */
export function formatFileName(fileName: string): string {
  return shortenFileName(fileName, 40);
}

/** Formats as "240 KB" or "1.5 MB". */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / bytesPerKilobyte);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / bytesPerKilobyte).toFixed(1)} MB`;
}
