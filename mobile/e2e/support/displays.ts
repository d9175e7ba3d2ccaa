export interface Display {
  viewport: { width: number; height: number };
  safeAreaInsets: { top: number; bottom: number };
}

export const regularDisplay: Display = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};

export const smallDisplay: Display = {
  viewport: { width: 320, height: 640 },
  safeAreaInsets: { top: 24, bottom: 16 },
};
