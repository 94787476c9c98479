export const spacing = { tiny: 4, small: 8, gap: 12, gutter: 16, large: 24, section: 32 };

export const radius = { pill: 32, card: 24, sectionCard: 20, input: 16, tile: 14 };

/** Minimum heights: text wraps and scales, so nothing has a fixed height. */
export const sizes = { target: 48, control: 56 };

export const shadows = {
  card: '0 1px 2px rgba(0, 0, 0, 0.04)',
  raised: '0 8px 20px rgba(0, 0, 0, 0.18)',
};

export const opacity = { pressed: 0.6, disabled: 0.45 };
