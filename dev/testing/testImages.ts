import { fireEvent } from '@testing-library/react-native';

import { buildLocalFile, createUploadedFile } from './noteActions';
import { advanceTime, type TestApp } from './testApp';

export const jarPhoto = buildLocalFile({ name: 'jar.jpg', mime: 'image/jpeg' });

export function createImageNote({ colleague }: TestApp, caseId: string): Promise<void> {
  return createUploadedFile(colleague.api, caseId, jarPhoto);
}

export async function failImageLoad(image: Parameters<typeof fireEvent>[0]): Promise<void> {
  fireEvent(image, 'error', { nativeEvent: { error: 'load failed' } });
  await advanceTime();
}
