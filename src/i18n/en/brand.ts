export const brand = {
  name: 'Najimi',
  tagline: 'Never forget a familiar face',
};
