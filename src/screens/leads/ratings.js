import { accents, colors, tones } from '../../theme';

/** The appearance of each lead rating, in display order. */
export const RATINGS = {
  hot: { icon: 'flame', tone: tones.danger, chartColor: colors.badge },
  warm: { icon: 'sunny', tone: tones.amber, chartColor: colors.star },
  cold: {
    icon: 'snow',
    tone: tones.blue,
    chartColor: accents.staff.gradient[1],
  },
};
