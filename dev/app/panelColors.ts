/** Greys and a blue, so that nobody takes the panel for a part of the app. */
export const panelColors = {
  desk: '#33333B',
  control: '#4A4A55',
  text: '#FFFFFF',
  quiet: '#D0D0D8',
  highlight: '#9CC7FF',
  problem: '#FFB0B0',
} as const;
