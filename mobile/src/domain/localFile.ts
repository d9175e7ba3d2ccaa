import { z } from 'zod/v3';

/** A file on the phone. Its `uri` is valid for the current run of the app only. */
export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

export const storedFileSchema = z.object({
  relativePath: z.string(),
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
});

/** A file in durable storage, which belongs to a draft or to a queued note. */
export type StoredFile = z.infer<typeof storedFileSchema>;

/** Makes `fileName` usable as one path segment. */
export function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[/\\:\p{Cc}]|^\.+$/gu, '_');
}
