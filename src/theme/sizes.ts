export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const sizes = {
  radius: 12,
  smallRadius: 6,
  touchTarget: 44,
  /** A finger that moves farther than this is scrolling. */
  tapSlop: 10,
  button: 50,
  panelWidth: 394,
} as const;
