import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { z } from 'zod';
import { memoSchema } from '../../domain/fields';
import { canonical, sameValue } from '../../domain/text';
import { useToast } from '../components/ui';
import { useAccount, useServices } from '../context/AppContext';
import { useStrings } from '../context/LanguageContext';
import { formDraftSchema } from '../store/formDraft';
import type { Submission } from '../store/records';
import { useLeaveGuard, type LeaveGuard } from './useLeaveGuard';

/** The form holds a hidden memo only once the user has typed in it. */
const hiddenSchema = z.object({ hiddenMemo: memoSchema.optional() });
export type Hidden = z.infer<typeof hiddenSchema>;

interface Options<Typed, Parsed> {
  schema: z.ZodType<Parsed, Typed>;
  /** Read once, when the form opens. */
  initial: NoInfer<Parsed>;
  /** Left out for a new record. */
  id?: string;
  save(submission: Submission<Parsed> & { before: Parsed }): Promise<unknown>;
  /** Takes the form off its stack. Left out, it goes back. */
  onSaved?(id: string): unknown;
}

export interface RecordForm<Typed extends FieldValues, Parsed> extends Pick<LeaveGuard, 'leave'> {
  form: UseFormReturn<Typed & Hidden, unknown, Parsed & Hidden>;
  id: string;
  /** For Save's `onPress`, which words a failure. The form then stays as it is. */
  submit(): Promise<void>;
}

/** A cleared choice is `null` in a form and missing in a record. */
function changesBetween(before: FieldValues, values: FieldValues): [string, unknown][] {
  return Object.entries(values).filter(
    ([field, value]) => !sameValue(before[field] ?? null, value ?? null),
  );
}

/** A full disk mustn't interrupt typing or leaving. Save is what reports it. */
async function quietly(write: Promise<void>): Promise<void> {
  await Promise.allSettled([write]);
}

/**
 * The form of a screen that edits one record. Every change is kept as a draft under the screen's
 * name and params, until it is saved or discarded, and the same screen opens on that draft.
 */
export function useRecordForm<Typed extends FieldValues, Parsed extends Typed>({
  schema,
  initial,
  id: givenId,
  save,
  onSaved,
}: Options<Typed, Parsed>): RecordForm<Typed, Parsed> {
  const { actions, fields, forms, problems } = useStrings();
  const { random } = useServices();
  const { drafts } = useAccount();
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const toast = useToast();
  const saves = useRef(0);

  const [{ route, key, id, before, start, resolver }] = useState(() => {
    const key = canonical({ name, params: params ?? {} });
    const draft = drafts.read(key, formDraftSchema);
    // A saved record may have changed since. A new one keeps the night and shop it was begun with.
    const before = givenId ? initial : { ...initial, ...draft?.before };
    const typed = draft ? changesBetween(draft.before, draft.values) : [];
    return {
      key,
      before,
      route: { name, params },
      id: givenId ?? draft?.id ?? random.uuid(),
      start: { ...before, ...Object.fromEntries(typed) },
      resolver: zodResolver(schema.and(hiddenSchema)),
    };
  });
  const form = useForm<Typed & Hidden, unknown, Parsed & Hidden>({
    resolver,
    defaultValues: start as DefaultValues<Typed & Hidden>,
  });
  const [changed, setChanged] = useState(() => changesBetween(before, start).length > 0);
  const { leave, hasLeft } = useLeaveGuard(changed, () => quietly(drafts.discard(key)));

  const onOpen = useEffectEvent(() =>
    changed ? toast(forms.restored) : void quietly(drafts.discard(key)),
  );
  const onChange = useEffectEvent((values: FieldValues) => {
    if (hasLeft()) return;
    const worthKeeping = changesBetween(before, values).length > 0;
    setChanged(worthKeeping);
    void quietly(
      worthKeeping
        ? drafts.keep(key, { route, id, before, values: { ...values } })
        : drafts.discard(key),
    );
  });
  useEffect(() => {
    onOpen();
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => onChange(values),
    });
  }, [form]);

  async function store({ hiddenMemo, ...values }: Parsed & Hidden): Promise<void> {
    if (hasLeft()) return;
    await save({ id, values: values as Parsed, before, hiddenMemo });
    // The last try's "Couldn't save" may still be showing.
    if (saves.current > 1) toast(actions.saved);
    await leave(() => (onSaved ? onSaved(id) : navigation.goBack()));
  }

  /** Any other field takes the focus and shows its own problem. This one may be locked. */
  function refuse(errors: FieldErrors): void {
    if (errors.hiddenMemo) toast(`${fields.hiddenMemo}: ${problems.tooLong}`, { tint: 'danger' });
  }

  function submit(): Promise<void> {
    saves.current++;
    return form.handleSubmit(store, refuse)();
  }

  return { form, id, leave, submit };
}
