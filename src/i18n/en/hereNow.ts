import { NEARBY_RADIUS } from '../../../domain/geo';

const reach = `${NEARBY_RADIUS} m`;

export const hereNow = {
  title: 'Here now',
  status: {
    asking: 'Locating…',
    locating: 'Locating…',
    slow: 'Locating…',
    found: `Within ${reach}`,
    missing: 'Position unknown',
    approximate: 'Approximate location only',
    denied: 'Location is off',
  },
  countrywide: 'Across Japan',
  tapToCheckIn: 'Tap to check in',
  nearest: (count: number): string => `Nearest ${count}`,
  lookAgain: 'Update my position',
  narrow: 'Narrow by name',
  search: 'Search by name',
  widen: 'Search all of Japan',
  enterMyself: 'Enter it myself',
  headings: {
    own: 'Your shops',
    recent: 'Recent shops',
    drinking: 'Bars and izakaya',
    other: 'Other places',
  },
  categories: { bar: 'Bar', izakaya: 'Izakaya', restaurant: 'Restaurant', cafe: 'Café' },
  noPosition: {
    denied: 'Najimi isn’t allowed to use your location, so it can’t tell where you are.',
    approximate:
      'Your approximate location can’t tell one bar from the next. Turn on precise location.',
    missing:
      'Couldn’t find where you are. Check that your phone’s location is on, or try nearer the street.',
  },
  locating: 'Finding where you are…',
  slow: 'Still looking. Indoors this can take a while, so try the name meanwhile.',
  searching: 'Searching…',
  typeToSearch: {
    title: 'Find it by name',
    message: 'Type two or more characters of its name or reading.',
  },
  elsewhere: 'Somewhere else? Search by name above.',
  offline: {
    title: 'Search needs a connection',
    message: 'You can still enter this place yourself.',
  },
  nothingNearby: (besidesMine: boolean): { title: string; message: string } => ({
    title: besidesMine ? `Nothing else within ${reach}` : `Nothing within ${reach}`,
    message: 'Some places can only be found by name. Try that, or enter it yourself.',
  }),
  noMatchNearby: {
    title: `No match within ${reach}`,
    message: 'It may be listed farther off, or with no location.',
  },
  noMatch: { title: 'No match', message: 'Try another part of the name, or enter it yourself.' },
  credits: (sources: string): string => `Venue data: ${sources}`,
};
