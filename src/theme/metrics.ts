/** All lengths are in dp. */
export const spacing = { xxs: 2, xs: 4, sm: 8, card: 12, md: 16, lg: 24, xl: 32 } as const;

export const radii = { sm: 4, md: 8, lg: 12, xl: 16, sheet: 20, pill: 999 } as const;

export const sizes = {
  border: 1,
  touchTarget: 44,
  input: 46,
  row: 56,
  iconSmall: 14,
  icon: 18,
  iconLarge: 22,
  iconButton: 34,
  badge: 34,
  badgeLarge: 44,
  badgeHero: 64,
  logo: 52,
  chipDot: 6,
  chipPaddingVertical: 3,
  statusDot: 8,
  countBadge: 18,
  topBar: 54,
  bottomBar: 54,
  bottomBarBumpWidth: 88,
  bottomBarBumpHeight: 14,
  sheetHandleWidth: 40,
  sheetHandleHeight: 4,
  sheetDismissDistance: 96,
  sheetMaxWidth: 560,
  formMaxWidth: 480,
  messageMaxWidth: 320,
  contentMaxWidth: 720,
  cardColumnMinWidth: 300,
  brandColumn: 240,
  swipeAction: 88,
  choiceMaxWidth: 220,
  directoryListHeight: 320,
  shimmerLine: 12,
  shimmerTitleWidth: 140,
  shimmerDetailWidth: 200,
  composerMinHeight: 40,
  composerMaxHeight: 96,
  terminalPadding: 6,
  scrollIndicatorWidth: 3,
  scrollIndicatorHeight: 40,
  selectionHandle: 14,
  searchBar: 48,
  fontSample: 76,
  switchThumb: 24,
  switchTravel: 18,
  wideLayoutMinWidth: 900,
  wideLayoutMinHeight: 500,
  directoriesColumn: 240,
  tabsColumn: 310,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.45, tint: 0.1, tintBorder: 0.4 } as const;

export const motion = {
  sheetOpenMs: 300,
  sheetCloseMs: 240,
  /** In dp per second. */
  sheetDismissVelocity: 800,
  fadeMs: 160,
  spring: { damping: 22, stiffness: 260, mass: 0.7 },
  bounceSpring: { damping: 28, stiffness: 200, mass: 1 },
} as const;
