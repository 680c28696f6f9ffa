import { plural } from './plural';

export const account = {
  methods: {
    title: 'Sign-in methods',
    lead: 'Every method added here opens this account. Add one before you sign in with it, or it may open a new, empty account.',
    attached: 'Added',
    detach: 'Remove',
    detachOne: (method: string): string => `Remove ${method}`,
    detachQuestion: (method: string): string => `Remove ${method}?`,
    remaining: (methods: string[]): string => `From then on, sign in with ${methods.join(' or ')}.`,
    attachOne: (method: string): string => `Add ${method}`,
    attachEmail: 'Add an email',
    attachEmailHint: 'We’ll send a code to check that it is yours.',
  },
  otherPhones: {
    title: 'Sign out other phones',
    hint: 'For one that you lost or no longer use',
    question: 'Sign out your other phones?',
    message:
      'Each is signed out the next time it connects. Nothing on them is erased, and this phone stays signed in.',
    confirm: 'Sign them out',
    done: 'Your other phones are signed out.',
  },
  signOut: {
    title: 'Sign out',
    question: 'Sign out?',
    kept: 'Birthday reminders stop, and signing in again needs a connection. This phone keeps its copy unless you erase it.',
    unsentProfile:
      'Your profile changes haven’t been sent. Until you sign in again, others see it as it was, including any field you have just hidden.',
    andErase: 'Sign out and erase…',
  },
  copy: {
    keptHere: 'Kept on this phone',
    unnamed: 'A signed-out account',
    holds: (people: number, shops: number): string =>
      `${plural(people, 'person', 'people')} and ${plural(shops, 'shop')}`,
    erase: 'Erase',
    eraseOf: (name: string): string => `Erase this phone’s copy: ${name}`,
    eraseQuestion: 'Erase this phone’s copy?',
    erased: 'This phone’s copy is erased.',
    onlyHere: 'These exist nowhere else, so erasing loses them for good:',
    nothingOnlyHere:
      'Everything here has been synced, and erasing leaves the account itself as it is.',
    hiddenMemos: (count: number): string => plural(count, 'hidden memo'),
    unsentChanges: (count: number): string => `${plural(count, 'change')} not yet synced`,
    unfinished: (count: number): string =>
      plural(count, 'unfinished form or scanned code', 'unfinished forms or scanned codes'),
    privateFields: (list: string): string => `Private profile fields: ${list}`,
  },
  export: {
    title: 'Export my data',
    hint: 'Everything on the server, as one file',
    message:
      'Your browser downloads a JSON file with your people, shops, staff, encounters, profile and exchanges. Hidden memos and private profile fields aren’t on the server, so they aren’t in it.',
    download: 'Download',
  },
  deletion: {
    title: 'Delete account',
    final: 'This happens at once, and nobody can undo it.',
    whatGoes: 'What goes',
    records: 'With all staff, encounters and memos',
    profile: {
      title: 'Your profile and ID',
      subtitle: 'Exchanges end, and your shop codes stop working',
    },
    phone: { title: 'This phone’s copy', subtitle: 'With hidden memos and birthday reminders' },
    signIn: {
      title: 'Your sign-in methods',
      subtitle: 'Apple and LINE are asked to disconnect, if you use them',
    },
    whatStays:
      'People you exchanged with keep their own record of you, unlinked. Your other phones are signed out, and offer to erase their copies.',
    first: 'Before you go',
    start: 'Delete my account',
    question: 'Delete your account for good?',
    lastWarning:
      'Everything of yours is erased from the server and from this phone, hidden memos too.',
    confirm: 'Delete everything',
  },
  transfer: {
    title: 'Move hidden memos',
    hint: 'To a new phone, encrypted',
    lead: 'Hidden memos never reach the server. Your phone’s backup carries them to a new phone of the same kind. Between iPhone and Android, move them here.',
    thisPhoneIs: 'This is my',
    oldPhone: 'Old phone',
    newPhone: 'New phone',
    none: 'There are no hidden memos on this phone.',
    copy: (count: number): string => `Copy ${plural(count, 'memo')}`,
    copyHint: 'They go to the clipboard encrypted, and stay on this phone too.',
    copied: 'Copied, encrypted',
    sendText: '1. Paste them into a mail or note to yourself.',
    copyText: '2. On the new phone, copy that text and open this screen.',
    typeKey: '3. Type this key there.',
    key: 'Transfer key',
    keyHint: 'Don’t send it with the text. It is forgotten when you go back.',
    showKey: 'Show the key',
    pasteLead: 'Copy the text that you sent from your old phone, then type the key that it shows.',
    pasteHint: 'Memos already on this phone are kept.',
    paste: 'Paste memos',
    added: (count: number): string =>
      count > 0
        ? `${plural(count, 'hidden memo')} added.`
        : 'This phone has all of those memos already.',
    problems: {
      notMemos:
        'There are no Najimi memos on the clipboard. Copy the text from your old phone, and allow pasting if asked.',
      cutShort: 'The text is cut short. Copy all of it, up to “:end”.',
      newerVersion: 'These memos come from a newer Najimi. Update the app on this phone.',
      invalidKey: 'The key has 20 letters and digits.',
      wrongKey: 'That key doesn’t open this text. Check it against your old phone.',
      otherAccount: 'These memos belong to another account. Sign in as you did on your old phone.',
    },
  },
};
