const palette = {
  paper: '#F7F3EA',
  paperLight: '#FFFDF8',
  paperShade: '#EDE7D9',
  hairline: '#DDD5C4',
  stone: '#8C8272',
  inkPale: '#6A6154',
  ink: '#1F1B16',
  vermilion: '#B5382A',
  vermilionWash: '#F6E6DF',
} as const;

export const color = {
  ground: palette.paper,
  surface: palette.paperLight,
  sunken: palette.paperShade,
  rule: palette.hairline,
  /** The edge of a control, at 3:1 against the ground. */
  outline: palette.stone,
  text: palette.ink,
  muted: palette.inkPale,
  accent: palette.vermilion,
  accentWash: palette.vermilionWash,
  /** Text on the accent or on ink. */
  inverse: palette.paperLight,
  scrim: 'rgba(31, 27, 22, 0.5)',
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 } as const;

export const radius = { sm: 3, md: 6, round: 999 } as const;

/** The least side of anything that can be tapped. */
export const TOUCH = 44;

/** The widest that a screen's content grows on a tablet or in a browser. */
export const COLUMN = 720;

export const SERIF = 'DeskSerif';

export const type = {
  display: { fontFamily: SERIF, fontSize: 28, lineHeight: 38 },
  title: { fontFamily: SERIF, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: SERIF, fontSize: 17, lineHeight: 24 },
  caption: { fontFamily: SERIF, fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: SERIF, fontSize: 12, lineHeight: 16 },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 20 },
  small: { fontSize: 12, lineHeight: 16 },
} as const;

export const pressedStyle = { opacity: 0.6 } as const;
export const disabledStyle = { opacity: 0.4 } as const;
