export const COLORS = {
  ground: '#1E3A8A',
  sheet: '#1A1A2E',
  scrim: 'rgba(0, 0, 0, 0.6)',
  accent: '#4ECDC4',
  scan: '#FFD700',
  warning: '#FF6B6B',
  /** Coral lightened until it reads at 4.5:1 on the ground. */
  warningText: '#FFC2C2',
  recording: '#EF4444',
  core: '#C2410C',
  card: '#FFFFFF',
  ink: '#11181C',
  text: '#FFFFFF',
  softText: '#D5DDF5',
  control: 'rgba(255, 255, 255, 0.2)',
  controlEdge: 'rgba(255, 255, 255, 0.3)',
  /** How `control` looks on the ground, for one that a magnified card can slide under. */
  solidControl: '#4B61A1',
  /** The same for `panel`. */
  solidPanel: '#304A93',
  panel: 'rgba(255, 255, 255, 0.08)',
  well: 'rgba(10, 12, 40, 0.35)',
  outline: 'rgba(255, 255, 255, 0.6)',
  clear: 'transparent',
} as const;

/** Soft tints, so that the one ink colour reads on all of them and black-line pictures show. */
export const CARD_COLORS = {
  white: COLORS.card,
  yellow: '#FFF3B0',
  orange: '#FFD9B3',
  pink: '#FFD6E0',
  purple: '#E4D7FF',
  blue: '#CFE5FF',
  teal: '#C5F2EE',
  green: '#D4F2C4',
} as const;

export const RADIUS = { mini: 5, thumbnail: 12, card: 20, sheet: 24, round: 999 } as const;
export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const TEXT_SIZE = { caption: 12, small: 14, body: 16, lead: 18, title: 24, display: 34 } as const;
/** Labels are lighter than other text so that core words stand out even in a two-weight font. */
export const WEIGHT = { label: '500', regular: '600', bold: '700', core: '800' } as const;
/** A card's label: its least size, how far a long word may be squeezed, and its greatest size under a picture. */
export const LABEL = { smallest: 12, narrowest: 0.68, largestCaption: 56 } as const;
export const OPACITY = { pressed: 0.7, inactive: 0.35 } as const;

export const FONT_FAMILY = {
  ios: 'ui-rounded',
  web: "ui-rounded, 'SF Pro Rounded', Roboto, 'Segoe UI', 'Noto Sans', Arial, sans-serif",
} as const;

export const TARGET_SIZE = 48;
export const RING_WIDTH = { current: 4, scan: 6 } as const;
/** Room around a card for its ring. */
export const RING_ROOM = 8;
/** What lies above what, for the eye and for a finger. */
export const LAYER = { magnified: 1, control: 2 } as const;
/** From this shorter side on, a card is more than a thumbnail. */
export const LARGE_CARD = 140;
export const FORM_WIDTH = 500;
export const TABLET = { shortSide: 768, scale: 1.15 } as const;
/** From this width on, a Swipe screen holds three columns. */
export const WIDE_SCREEN = 600;
/** Below this height, as on a phone on its side, rows of controls are put side by side. */
export const SHORT_SCREEN = 500;
/** How far text in a control of fixed height follows the system's text size. */
export const COMPACT_TEXT_GROWTH = 1.25;
