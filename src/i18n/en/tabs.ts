export const tabs = {
  people: 'People',
  shops: 'Shops',
  exchange: 'Exchange',
  me: 'Me',
};
