/** A marker is printed, so it has no dark mode. `shades` run from the back of the drawing to the front. */
export const markerColors = {
  classic: {
    ground: '#FFFFFF',
    text: '#04222B',
    shades: ['#40E0D0', '#04222B'],
  },
  wave: {
    ground: '#DDF8F5',
    text: '#04222B',
    shades: ['#FFD98A', '#8FEBE1', '#40E0D0', '#12A9AE', '#00707A'],
  },
  leaf: {
    ground: '#F1F7E4',
    text: '#123D1E',
    shades: ['#C3E09E', '#7DBB6B', '#3F9250', '#1E6B38'],
  },
};
