/** The colours of the share graphic's templates. */
export const graphicPalettes = {
  pulse: {
    background: ['#02301A', '#006B2C', '#00873A'],
    emphasis: '#8CF5B4',
    initials: { color: '#006B2C', background: '#DCF3E7' },
  },
  portrait: {
    background: ['#FFFFFF', '#E4F6EC', '#C6EFDB'],
    initials: { color: '#FFFFFF', background: '#006B2C' },
    ink: '#04361C',
    line: '#00873A',
    halo: 'rgba(0, 135, 58, 0.07)',
  },
  peak: {
    background: ['#060E33', '#003A9B', '#2F8BF0', '#FFD9A8'],
    emphasis: '#FCD34D',
    initials: { color: '#060E33', background: '#FCD34D' },
    detail: '#C7DAFB',
    ridges: ['#3F78D8', '#12409F', '#060E33'],
  },
};
