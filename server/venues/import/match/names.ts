import { fold } from '../../../../domain/kana';
import type { Listing } from '../listing';

/** Words for a kind of place, folded. One source writes them and another doesn't. */
const KIND_WORDS = [
  '居酒屋|いざかや|izakaya|大衆酒場|酒場|さかば|酒処|立ち?[飲呑]み?|焼き?鳥|やきとり',
  'すなっく|snack',
  '(?:cafe|dining|wine|shot)?bar|(?:かふぇ|だいにんぐ|わいん|しょっと)?ばー|pub',
  'cafe|café|かふぇ|喫茶店?|coffee|珈琲店?|こーひー(?:しょっぷ)?',
  'restaurant|れすとらん|食堂|お?食事処',
].map((words) => new RegExp(`^(?:${words})|(?:${words})$`));
const BRANCH = /(?<!商|飯|酒|茶|琲|理|門|肉|子)店$/;
/** A bar's second house, often a few doors away. */
const ANNEX = /(?:annex|あねっくす|別館|別邸|離れ|はなれ|2nd|[2-9二三]号店)$/;

/** The forms in which a listing's name is compared. */
export interface NameForms {
  /** The name, without what spelling varies in. */
  plain: string;
  /** The same for every spelling and the reading, without the word for its kind. */
  cores: string[];
  /** The cores of the name's words, apart from its branch. */
  words: string[];
  /** Which of the kinds the name states, or -1. */
  kind: number;
  namesBranch: boolean;
  /** Known only where a space sets it apart. */
  branch: string;
}

const plainOf = (text: string): string => fold(text).replace(/[^\p{L}\p{N}]/gu, '') || text;

function coreOf(plain: string): string {
  return KIND_WORDS.reduce((core, words) => core.replace(words, ''), plain).replaceAll('ー', '');
}

export function nameFormsOf({ name, reading, aliases }: Listing): NameForms {
  const plain = plainOf(name);
  const namesBranch = BRANCH.test(plain);
  const words = name.includes(' ') ? name.split(' ').map(plainOf) : [];
  const branch = (namesBranch && words.pop()) || '';
  const spellings = [plain, ...[reading, ...aliases].filter(Boolean).map(plainOf)];
  return {
    plain,
    cores: spellings.map((spelling) => coreOf(spelling) || spelling),
    words: words.map(coreOf).filter((word) => word.length >= (/^\w+$/.test(word) ? 4 : 2)),
    kind: KIND_WORDS.findIndex((kindWords) => kindWords.test(plain)),
    namesBranch,
    branch,
  };
}

/** Whether `long` could be `short` with a description or a branch added. */
function extendsName(long: NameForms, short: NameForms): boolean {
  if (ANNEX.test(long.plain) && !ANNEX.test(short.plain)) return false;
  if (short.namesBranch && long.namesBranch) {
    const [chain] = short.words;
    return (
      chain !== undefined && long.plain.endsWith(short.branch) && !!long.cores[0]?.includes(chain)
    );
  }
  return short.cores.some(
    (core) =>
      long.words.includes(core) ||
      (long.namesBranch && core.length > 2 && long.cores[0]?.startsWith(core)),
  );
}

export type NameMatch = 'identical' | 'same' | 'similar';

export function compareNames(a: NameForms, b: NameForms): NameMatch | undefined {
  if (a.plain === b.plain) return 'identical';
  // Bar さくら is not スナック さくら, even in one building.
  if (a.kind >= 0 && b.kind >= 0 && a.kind !== b.kind) return undefined;
  // A chain's other spellings are those of all its branches.
  const spellings = a.namesBranch && b.namesBranch ? 1 : undefined;
  const theirs = b.cores.slice(0, spellings);
  if (a.cores.slice(0, spellings).some((core) => theirs.includes(core))) return 'same';
  return extendsName(a, b) || extendsName(b, a) ? 'similar' : undefined;
}

/** Names worth comparing have one of these in common. */
export function nameKeysOf({ cores, words }: NameForms): string[] {
  return [...new Set([...cores, ...words].map((core) => core.slice(0, 3)))];
}
