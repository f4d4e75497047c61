export const radii = { field: 16, tile: 20, card: 24, hero: 32, pill: 999 } as const;

export const SCREEN_MARGIN = 24;
export const CARD_GAP = 12;
/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;
