const bytesPerKilobyte = 1024;
const keptSuffixLength = 10;

/** Limits `fileName` to `maxLength` code points, and keeps its end for the extension. */
export function truncateFileNameToCodePoints(fileName: string, maxLength: number): string {
  const codePoints = Array.from(fileName);
  if (codePoints.length <= maxLength) return fileName;
  const prefix = codePoints.slice(0, maxLength - keptSuffixLength - 1);
  return [...prefix, '…', ...codePoints.slice(-keptSuffixLength)].join('');
}

/** Returns a name that fits within a sentence. */
export function formatFileName(fileName: string): string {
  return truncateFileNameToCodePoints(fileName, 40);
}

/** Formats as "240 KB" or "1.5 MB". */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / bytesPerKilobyte);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / bytesPerKilobyte).toFixed(1)} MB`;
}
