export const colors = {
  page: '#F9F9FF',
  surface: '#FFFFFF',
  field: '#F8FAFC',
  muted: '#EEF0F7',
  border: '#ECECF3',
  controlBorder: '#E2E2EC',
  inactive: '#CBD5E1',
  text: '#0F172A',
  body: '#334155',
  secondary: '#64748B',
  // `secondary` falls below 4.5:1 on `muted` and on tinted surfaces.
  secondaryOnTint: '#526076',
  onAccent: '#FFFFFF',
  onAccentFill: 'rgba(0, 0, 0, 0.16)',
  onAccentTrack: 'rgba(255, 255, 255, 0.25)',
  onAccentGlow: 'rgba(255, 255, 255, 0.08)',
  star: '#D97706',
  starOnAccent: '#FCD34D',
  badge: '#DC2626',
  scrim: 'rgba(15, 23, 42, 0.5)',
  transparent: 'transparent',
};

/** Foreground and background pairs, each with a contrast of at least 4.5:1. */
export const tones = {
  green: { color: '#006B2C', background: '#DCF3E7' },
  blue: { color: '#003A9B', background: '#DBE7FB' },
  pink: { color: '#9D174D', background: '#FCE7F3' },
  amber: { color: '#92400E', background: '#FFF0D9' },
  violet: { color: '#5B21B6', background: '#EDE9FE' },
  teal: { color: '#155E75', background: '#CFF5F7' },
  pending: { color: '#C2410C', background: '#FFF4E5' },
  danger: { color: '#B91C1C', background: '#FEE2E2' },
  neutral: { color: colors.secondaryOnTint, background: colors.muted },
  onAccent: { color: colors.onAccent, background: colors.onAccentFill },
};

/** `heroGradient` ends darker, so that white text keeps 4.5:1 over a hero card's circles. */
export const accents = {
  participant: {
    color: '#006B2C',
    gradient: ['#006B2C', '#00873A'],
    heroGradient: ['#006B2C', '#007A34'],
    tint: '#E6F6EC',
    tone: tones.green,
    shadow: '0 8px 18px rgba(0, 107, 44, 0.2)',
  },
  staff: {
    color: '#004AC6',
    gradient: ['#003A9B', '#0B6FDB'],
    heroGradient: ['#003A9B', '#0965CC'],
    tint: '#EFF6FF',
    tone: tones.blue,
    shadow: '0 8px 18px rgba(0, 58, 155, 0.2)',
  },
};

export const mintMesh = {
  base: ['#FFFFFF', '#E4F6EC'],
  upperCircle: ['#ADE9CE', 'rgba(173, 233, 206, 0.1)'],
  lowerCircle: ['#C6EFDB', 'rgba(198, 239, 219, 0.3)'],
};

const IDENTITY_TONES = [
  tones.green,
  tones.blue,
  tones.pink,
  tones.amber,
  tones.violet,
  tones.teal,
];

/** Returns a stable tone for `name`, for avatars, tracks and categories. */
export function getToneForName(name) {
  const hash = [...name].reduce(
    (sum, character) => (sum * 31 + character.codePointAt(0)) % 9973,
    0,
  );
  return IDENTITY_TONES[hash % IDENTITY_TONES.length];
}
