import type { camera as source } from '../en/camera';
import type { Translation } from '../Translation';

export const camera: Translation<typeof source> = {};
