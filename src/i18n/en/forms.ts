import type { IndexRow } from '../../../domain/kana';

export const forms = {
  discard: { title: 'Discard your changes?', message: 'What you typed here hasn’t been saved.' },
  restored: 'Picked up where you left off.',
  unfinished: (name: string): string =>
    name ? `You hadn’t finished “${name}”.` : 'You have an unfinished entry.',
  kanaOnly: 'Kana only.',
  filedUnder: (row: IndexRow): string =>
    row === 'other' ? 'Kana only. Filed under Other without it.' : `Kana only. Filed under ${row}.`,
  appearanceExample: 'Round glasses, big laugh…',
  commonChips: {
    drinks: ['Beer', 'Highball', 'Sake', 'Wine', 'Lemon sour', 'Shochu', 'Whisky', 'Cocktails'],
    hobbies: ['Travel', 'Music', 'Films', 'Baseball', 'Golf', 'Sauna'],
    keywords: ['Regular', 'Neighbour', 'Same age', 'Friend of a friend'],
  },
  hiddenMemo: {
    promise: 'Never shared or synced',
    prompt: 'Open your hidden memo',
    show: 'Show hidden memo',
    hide: 'Hide hidden memo',
    entry: 'For your eyes only',
    none: 'None yet. Write one from Edit.',
  },
  unknownShop: 'Unknown shop',
  meeting: {
    none: 'Where you met',
    tonight: (shop: string): string => `Met tonight at ${shop}`,
    earlier: (shop: string, day: string): string => `Met on ${day} at ${shop}`,
    changeShop: 'Change shop',
    changeDate: 'Change date',
  },
  shopPicker: {
    title: 'Choose a shop',
    search: 'Find or add a shop',
    create: (name: string): string => `Add “${name}”`,
    createHint: 'Saves it as a new shop',
    tonight: 'Tonight',
    chosen: 'Chosen',
    empty: { title: 'Where was it?', message: 'Type the shop’s name above to add it.' },
  },
};
