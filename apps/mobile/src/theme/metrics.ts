export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 }
export const RADIUS = { small: 12, control: 16, card: 20, summary: 24, sheet: 28, pill: 999 }

export const SIZES = {
  gutter: 16,
  touchTarget: 48,
  control: 52,
  header: 68,
  /** How far the tab bar's rounded corners overlap the screen above it. */
  tabBarOverlap: 20,
  /** The bottom padding that lets a list scroll clear of a floating button. */
  floatingClearance: 112,
}

export const SHADOWS = {
  card: '0 4px 14px rgba(18, 38, 30, 0.06)',
  floating: '0 8px 22px rgba(6, 16, 12, 0.24)',
  bar: '0 -4px 16px rgba(18, 38, 30, 0.08)',
}
