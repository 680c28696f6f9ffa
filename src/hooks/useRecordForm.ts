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
import { withAdditions } from '../../domain/additions';
import { memoSchema } from '../../domain/fields';
import { sameValue } from '../../domain/text';
import { useToast } from '../components/ui';
import { useAccount, useServices } from '../context/AppContext';
import { useStrings } from '../context/LanguageContext';
import type { Draft } from '../store/drafts';
import type { Submission } from '../store/records';
import { useLeaveGuard, type LeaveGuard } from './useLeaveGuard';

/** `hiddenMemo` is undefined until the user edits it. */
const hiddenSchema = z.object({ hiddenMemo: memoSchema.optional() });
export type Hidden = z.infer<typeof hiddenSchema>;

/** Added to a form route's own params, it resumes that draft. */
export interface ResumeParams {
  draftId?: string;
}

interface Options<Typed, Parsed> {
  schema: z.ZodType<Parsed, Typed>;
  /** The record's current values. Read on mount, and again on submit to merge concurrent edits. */
  initial: NoInfer<Parsed>;
  /** Undefined for a new record. Changes when the record is merged into another. */
  id?: string;
  save(submission: NoInfer<Submission<Parsed> & { before: Parsed }>): Promise<unknown>;
  /** Removes the form from its stack. Defaults to `navigation.goBack`. */
  onSaved?(id: string): unknown;
}

export interface RecordForm<Typed extends FieldValues, Parsed> extends Pick<LeaveGuard, 'leave'> {
  form: UseFormReturn<Typed & Hidden, unknown, Parsed & Hidden>;
  id: string;
  /** The Save button's `onPress`. On rejection the button shows the error and the form is kept. */
  submit(): Promise<void>;
}

/** Treats `null` (a cleared form field) and `undefined` (an absent record field) as equal. */
function listChangedEntries(before: FieldValues, values: FieldValues): [string, unknown][] {
  return Object.entries(values).filter(
    ([field, value]) => !sameValue(before[field] ?? null, value ?? null),
  );
}

/** A failed draft write must not interrupt typing or navigation. `submit` reports storage errors. */
async function ignoreFailure(write: Promise<void>): Promise<void> {
  await Promise.allSettled([write]);
}

interface DraftQuery extends ResumeParams {
  recordId: string | undefined;
  routeName: string;
  initial: FieldValues;
}

function matchesQuery(draft: Draft, query: DraftQuery): boolean {
  if (query.draftId) return draft.id === query.draftId;
  if (query.recordId) return draft.recordId === query.recordId;
  // Equal initial values, so that a draft from another night or shop isn't tonight's new friend.
  return draft.route.name === query.routeName && sameValue(draft.before, query.initial);
}

/** The form of a screen that edits one record. It is stored as a draft until saved or discarded. */
export function useRecordForm<Typed extends FieldValues, Parsed extends Typed>({
  schema,
  initial,
  id: recordId,
  save,
  onSaved,
}: Options<Typed, Parsed>): RecordForm<Typed, Parsed> {
  const { actions, fields, forms, problems } = useStrings();
  const { random } = useServices();
  const { drafts, hiddenMemos } = useAccount();
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const toast = useToast();
  const submitCount = useRef(0);

  const [mounted] = useState(() => {
    const { draftId, ...routeParams }: ResumeParams = params ?? {};
    const query = { draftId, recordId, routeName: name, initial };
    const draft = drafts.listResumable().find((candidate) => matchesQuery(candidate, query));
    // A stored record may be newer than its draft. A new record keeps the draft's night and shop.
    const before = recordId ? initial : ((draft?.before ?? initial) as Parsed);
    const draftEntries = draft ? listChangedEntries(draft.before, draft.values) : [];
    const id = recordId ?? draft?.recordId ?? random.uuid();
    return {
      id,
      draftId: draft?.id ?? random.uuid(),
      before,
      route: { name, params: routeParams },
      baseValues: { ...before, hiddenMemo: hiddenMemos.read(id), ...draft?.baseValues },
      defaultValues: { ...before, ...Object.fromEntries(draftEntries) },
      resolver: zodResolver(schema.and(hiddenSchema)),
    };
  });
  const { route, draftId, before, defaultValues, resolver } = mounted;
  const id = recordId ?? mounted.id;
  /** For each field, the stored value that the form's value derives from: the merge base. */
  const baseValues = useRef<FieldValues>(mounted.baseValues);
  const form = useForm<Typed & Hidden, unknown, Parsed & Hidden>({
    resolver,
    defaultValues: defaultValues as DefaultValues<Typed & Hidden>,
  });
  const [isDirty, setIsDirty] = useState(
    () => listChangedEntries(before, defaultValues).length > 0,
  );
  const discardDraft = (): Promise<void> => ignoreFailure(drafts.discard(draftId));
  const { leave, hasLeft } = useLeaveGuard(isDirty, discardDraft);

  /** Appends to each edited field the lines or chips that a sync or merge has stored since. */
  function mergeConcurrentEdits(): void {
    const storedValues: FieldValues = { ...initial, hiddenMemo: hiddenMemos.read(id) };
    for (const [field, value] of listChangedEntries(before, form.getValues())) {
      const merged = withAdditions(field, value, storedValues[field], baseValues.current[field]);
      baseValues.current = { ...baseValues.current, [field]: storedValues[field] };
      if (merged && !sameValue(merged, value)) form.setValue(field as never, merged as never);
    }
  }

  const onMount = useEffectEvent(() => {
    if (!isDirty) return void discardDraft();
    mergeConcurrentEdits();
    toast(forms.restored);
  });
  const onChange = useEffectEvent((values: FieldValues) => {
    if (hasLeft()) return;
    const changedEntries = listChangedEntries(before, values);
    setIsDirty(changedEntries.length > 0);
    if (changedEntries.length === 0) return void discardDraft();
    const baseEntries = changedEntries.map(([field]) => [field, baseValues.current[field]]);
    void ignoreFailure(
      drafts.save({
        id: draftId,
        recordId: id,
        route,
        before,
        values: { ...values },
        baseValues: Object.fromEntries(baseEntries),
      }),
    );
  });
  useEffect(() => drafts.lock(draftId), [drafts, draftId]);
  useEffect(() => {
    onMount();
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => onChange(values),
    });
  }, [form]);

  async function saveValues({ hiddenMemo, ...values }: Parsed & Hidden): Promise<void> {
    if (hasLeft()) return;
    await save({ id, values: values as Parsed, before, hiddenMemo });
    // Replaces the previous attempt's error toast, which may still be visible.
    if (submitCount.current > 1) toast(actions.saved);
    await leave(() => (onSaved ? onSaved(id) : navigation.goBack()));
  }

  /** Other fields show their errors inline. The hidden memo's field may be locked. */
  function showHiddenMemoError(errors: FieldErrors): void {
    if (errors.hiddenMemo) toast(`${fields.hiddenMemo}: ${problems.tooLong}`, { tint: 'danger' });
  }

  function submit(): Promise<void> {
    submitCount.current++;
    mergeConcurrentEdits();
    return form.handleSubmit(saveValues, showHiddenMemoError)();
  }

  return { form, id, leave, submit };
}
