import { useState } from 'react';
import { CHIP_TRAITS, LIMITS } from '../../../../domain/fields';
import { joinMemos } from '../../../../domain/merge';
import { sameValue, textLength } from '../../../../domain/text';
import { useAccount } from '../../../context/AppContext';
import type { Conflict, Pairing, Values } from './pairing';

const JOINED_FIELDS = [...CHIP_TRAITS, 'memo', 'hiddenMemo'] as const;
export type JoinedField = (typeof JOINED_FIELDS)[number];
type Contents = string | string[];

/** A field that takes what both records have. */
export interface Joined {
  field: JoinedField;
  /** Before and after the user's trimming. */
  whole: Contents;
  value: Contents;
  /** The two passed the limit together, so the user is given the field to trim. */
  editable: boolean;
  /** How many chips or characters have still to go. */
  excess: number;
  onChange(value: Contents): void;
}

interface MergeChoices {
  values: Values;
  /** Only if it was trimmed. */
  hiddenMemo: string | undefined;
  joined: Joined[];
  trimmed: boolean;
  chosenIn(conflict: Conflict): number;
  choose(conflict: Conflict, option: number): void;
}

function excessOf(value: Contents): number {
  const over = Array.isArray(value) ? value.length - LIMITS.chips : textLength(value) - LIMITS.memo;
  return Math.max(0, over);
}

/** What the user has chosen and trimmed, over a plan that a sync may change at any moment. */
export function useMergeChoices({ plan, target, source }: Pairing): MergeChoices {
  const { hiddenMemos } = useAccount();
  const [chosen, setChosen] = useState<Values>({});
  const [trims, setTrims] = useState<{ [F in JoinedField]?: { from: Contents; to: Contents } }>({});

  const chosenIn = ({ field, options }: Conflict): number =>
    Math.max(
      0,
      options.findIndex(({ values }) => sameValue(values[field], chosen[field])),
    );
  const whole = {
    ...plan.values,
    hiddenMemo: joinMemos([target, source].map(({ id }) => (id ? hiddenMemos.read(id) : ''))),
  };
  // A trim lapses when what it was made from changes, or it would cut the new words unseen.
  const cut: Partial<typeof whole> = Object.fromEntries(
    JOINED_FIELDS.flatMap((field) => {
      const trim = trims[field];
      return trim && sameValue(trim.from, whole[field]) ? [[field, trim.to]] : [];
    }),
  );
  const { hiddenMemo, ...cutValues } = cut;
  const picked = plan.conflicts.map((conflict) => conflict.options[chosenIn(conflict)]?.values);

  return {
    values: Object.assign({}, plan.values, ...picked, cutValues) as Values,
    hiddenMemo,
    trimmed: Object.keys(cut).length > 0,
    joined: JOINED_FIELDS.map((field) => {
      const from = whole[field] ?? [];
      const value = cut[field] ?? from;
      return {
        field,
        whole: from,
        value,
        editable: excessOf(from) > 0,
        excess: excessOf(value),
        onChange: (to) => setTrims((others) => ({ ...others, [field]: { from, to } })),
      };
    }),
    chosenIn,
    choose: ({ options }, option) => setChosen({ ...chosen, ...options[option]?.values }),
  };
}
