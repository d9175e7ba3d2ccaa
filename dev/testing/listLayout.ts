/** The sizes that Jest reports to FlashList, which has no layout there. */
export const listLayout = { viewport: { width: 390, height: 844 }, rowHeight: 120 };
