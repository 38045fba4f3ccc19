export const spacing = { tiny: 4, small: 8, gap: 12, card: 16, screen: 20, section: 28 } as const;

export const radii = { button: 16, tile: 18, card: 20, sheet: 28, round: 999 } as const;

export const durationsMs = { short: 150, medium: 220, long: 300 } as const;

export const MIN_TOUCH_SIZE = 48;

export const maxWidths = { narrow: 480, content: 720, wide: 1080 } as const;

const MIN_TABLET_SIDE = 600;

export function isTabletSize({ width, height }: { width: number; height: number }): boolean {
  return Math.min(width, height) >= MIN_TABLET_SIDE;
}
