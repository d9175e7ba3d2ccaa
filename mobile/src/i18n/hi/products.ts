import type { products as source } from '../en/products';
import type { Translation } from '../Translation';

export const products: Translation<typeof source> = {};
