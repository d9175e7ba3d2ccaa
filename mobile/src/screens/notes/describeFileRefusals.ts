import type { TFunction } from 'i18next';

import { formatFileName } from '../../domain/fileFormat';
import type { FileRefusal } from '../../domain/noteLimits';

/** Returns one message for each reason, which names a single file and counts several. */
export function describeFileRefusals(t: TFunction, refusals: FileRefusal[]): string[] {
  const messages = refusals.map(({ fileName, reason }) => {
    const fileCount = refusals.filter((refusal) => refusal.reason === reason).length;
    return fileCount === 1
      ? t(`notes.fileRefusal.${reason}`, { fileName: formatFileName(fileName) })
      : t(`notes.filesRefusal.${reason}`, { fileCount });
  });
  return [...new Set(messages)];
}
