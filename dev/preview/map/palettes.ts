// The base map's colours, after those of a phone's own map.

const light = {
  ground: '#F1EFE9',
  green: '#CDE7BC',
  sport: '#AFDAB2',
  water: '#A5D3F0',
  road: '#FFFFFF',
  path: '#FFFFFF',
  building: '#E1DDD6',
  edge: '#D2CEC5',
  label: '#57565E',
};

const dark: Palette = {
  ground: '#20242B',
  green: '#20372E',
  sport: '#284A3A',
  water: '#1B3557',
  road: '#4C5360',
  path: '#424854',
  building: '#313641',
  edge: '#1A1D23',
  label: '#B9BFCA',
};

export type Palette = typeof light;

export const palettes = { light, dark };
