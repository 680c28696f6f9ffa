import { SHARE_ID_LENGTH } from '../../../domain/shareCode';
import { formatCount } from '../formatCount';

const ENDS_FOR_BOTH =
  'The exchange ends for both of you. They keep what they have seen, and your ID stops working for them unless you add them yourself.';

export const exchange = {
  eyebrow: 'Swap profiles and shops',
  tiles: {
    myQr: { title: 'Show my QR', subtitle: 'Let them scan you' },
    scan: { title: 'Scan QR', subtitle: 'A person or a shop' },
    myId: { title: 'Show my ID', subtitle: 'Copy and send it' },
    enterId: { title: 'Enter ID', subtitle: `${SHARE_ID_LENGTH} characters` },
  },
  nickname: {
    title: 'What do people call you?',
    message: 'Those you exchange with will know you by it.',
  },
  id: 'ID',
  copyId: 'Copy ID',
  idCopied: 'ID copied',
  noIdYet: { title: 'Your ID isn’t on this phone yet', message: 'It arrives with the next sync.' },
  myQr: { title: 'My QR', hint: 'Have them scan this in Najimi', label: 'My QR code' },
  myId: {
    title: 'My ID',
    hint: 'Read it out, or copy it into a message',
    change: 'Change my ID',
    changeHint: 'If it has reached someone it shouldn’t',
    question: 'Change your ID?',
    consequence:
      'Your old ID and QR code stop working at once. People you have already exchanged with stay linked.',
    changed: 'You have a new ID',
  },
  scan: {
    hint: 'Point at a Najimi QR code',
    torch: 'Torch',
    torchOn: 'Turn torch on',
    torchOff: 'Turn torch off',
    notOurs: 'Not a code from this app',
    asking: 'Waiting for the camera…',
    denied: 'Najimi isn’t allowed to use the camera. You can enter their ID instead.',
    broken: 'The camera wouldn’t start. You can enter their ID instead.',
  },
  enterId: {
    subtitle: 'A person’s or a shop’s',
    hint: 'It is under their QR code. Capitals, spaces and hyphens don’t matter.',
    invalid: `An ID has ${SHARE_ID_LENGTH} letters and digits, like K7QM3XWD.`,
    placeholder: 'XXXX XXXX',
    paste: 'Paste',
    find: 'Find',
  },
  preview: {
    title: 'Preview',
    looking: 'Looking it up…',
    nothing: {
      title: 'Code not found',
      message: 'It may be mistyped, changed or expired. Ask them to show it again.',
    },
    ownProfile: {
      title: 'This is your own code',
      message: 'Show it to someone else, and they can add you.',
    },
    ownShop: {
      title: 'This is a shop you shared',
      message: 'Show the code to a friend, and they can add the shop.',
    },
    offline: { title: 'No connection', message: 'Looking up a code needs a signal.' },
    kept: 'The code is saved, so they needn’t wait. You’ll find it in Exchange.',
    cutOff: 'No connection. The code is saved in Exchange.',
    alreadyAdded: (name: string): string => `You have already added ${name}.`,
    addedBefore: (name: string): string =>
      `You exchanged before, and still have them as ${name}. Merging links you again.`,
    open: (name: string): string => `Open ${name}`,
    metAgain: 'Met again',
    askNickname: 'They don’t show a nickname. What will you call them?',
    theySee: (fields: string): string => `They will see your ${fields.toLowerCase()}.`,
    theySeeNothing: 'Nothing of yours is public, so they see no details.',
    theySeeNow: (fields: string): string => `They can see your ${fields.toLowerCase()}.`,
    maybeKnown: { friends: 'Someone you know?', shops: 'Already saved?' },
    mergeInto: 'Merge into existing',
    mergeIntoNamed: (name: string): string => `Merge into existing: ${name}`,
    mergeHint: 'If already saved under another name',
    others: 'Others',
    linkQuestion: (name: string): string => `Merge into ${name}?`,
    linkConsequence:
      'Their profile is shown from now on. Your memos and encounters stay, and whatever else you typed is kept under “You noted”.',
    added: (name: string): string => `Added ${name}`,
    addedAt: (name: string, shop: string): string => `Added ${name}, met at ${shop}`,
    sharedShop: 'A shop passed on to you',
    position: { title: 'Location', subtitle: 'So that Here now finds it' },
  },
  addedYou: {
    title: 'Added you',
    arrived: 'Added you',
    when: { tonight: 'Tonight', lastNight: 'Last night' },
    at: (night: string, time: string): string => `${night}, ${time}`,
    mayBe: (name: string): string => `May be ${name}, whom you know`,
    add: (name: string): string => `Add ${name}`,
    removeNamed: (name: string): string => `Remove ${name}`,
    more: (count: number): string => `Show more (${formatCount(count)})`,
    ended: { title: 'This exchange has ended', message: 'Scan their QR code to start another.' },
  },
  remove: {
    title: 'Remove',
    question: (name?: string): string => `Remove ${name || 'this person'}?`,
    consequence: ENDS_FOR_BOTH,
    done: 'Removed',
  },
  unlink: {
    title: 'Unlink',
    question: (name?: string): string => `Unlink ${name || 'this person'}?`,
    consequence: `${ENDS_FOR_BOTH} Your record of them stays.`,
    done: 'Unlinked',
  },
  detach: {
    title: 'Not the same person',
    question: (name: string): string => `Separate ${name} from this profile?`,
    consequence:
      'Their record goes back to what you typed, and keeps its memos and encounters. The profile can then be added as someone else.',
    confirm: 'Separate',
  },
  kept: {
    title: 'Saved codes',
    status: {
      waiting: 'Waiting for a connection',
      ready: 'Ready to add',
      notFound: 'Code not found',
    },
    discard: (name: string): string => `Discard ${name}`,
    question: 'Discard this code?',
    consequence: 'You would need to ask for it again.',
  },
  shareShop: {
    title: 'Share shop',
    hint: 'Have a friend scan this in Najimi',
    label: (name: string): string => `QR code for ${name}`,
    making: 'Making a code…',
    offline: 'Sharing needs a connection',
    expires: (day: string): string => `Valid until ${day}`,
    contents: 'What they get',
    promise: 'Your memos, the staff and the people you met here are never shared.',
    gone: 'This shop has been deleted',
  },
};
