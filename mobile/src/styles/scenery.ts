/** The drawn lake of AR Scan's poster and of a simulated visit. Like a camera's picture, it has no dark mode. */
export const scenery = {
  sky: ['#2F86C5', '#6DB9E0', '#BDE3EE', '#FCEFD6'],
  sunGlow: ['#FFFBEA', '#FFF6D6AA', '#FFF1C933', '#FFF1C900'],
  cloud: ['#FFFFFF70', '#FFFFFF14'],
  hills: '#B5D5DC',
  city: ['#9DC1D0', '#A9C9D5', '#93B8C9'],
  windows: '#E9F4F3AA',
  farTrees: ['#74AFA4', '#6BA79E', '#7DB6A7'],
  spruces: ['#2C6F65', '#357B6B', '#27645E'],
  crowns: ['#5FA56F', '#78B672', '#4C9669', '#94C476', '#C9CB6E'],
  sunlit: '#FFFBD82B',
  trunk: '#F1F1E4',
  bank: '#A9CF83',
  water: ['#BFE5E2', '#6FC0CF', '#3399B8', '#237FA3'],
  ripple: '#FFFFFF',
  sand: '#E9DDB5',
  lawns: ['#8CC06F', '#62A663', '#3E8859', '#2A6C4F'],
  reeds: ['#2F7558', '#468D5C', '#6AA862'],
  reedHead: '#7A5237',
  lilyPad: '#5DAE7C',
  petals: ['#FFFFFF', '#FFE08A', '#F9C3D2'],
  beak: '#F08A3C',
  paper: '#FFFFFF',
  ink: '#04222B',
  shadow: '#04222B55',
};

/** SVG paths that stand on the origin. */
export const outlines = {
  cloud:
    'M-70 0a14 14 0 0 1 17-14a22 22 0 0 1 34-13a27 27 0 0 1 50 6a17 17 0 0 1 25 9a12 12 0 0 1 16 12Z',
  spruce: 'M0-52L6-36H3L10-21H6L13-5H1V0H-1V-5H-13L-6-21H-10L-3-36H-6Z',
  swan: 'M-13-8Q-6-5-2-8Q3-9 6-4Q8-6 6-12Q5-19 10-19Q13-19 13-15L10-15.5Q8-15 10-10Q14 0 6 0H-6Q-11-1-13-8Z',
};
