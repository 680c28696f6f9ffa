import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createBookKeeper, type Book } from '../../domain/book/book';
import { applyEdit, type Edit, type EditOf } from '../../domain/edits';
import { KINDS, addChange, type Changes, type Kind, type RecordOf } from '../../domain/records';
import { sameValue } from '../../domain/text';
import { openLedger, type Ledger } from './ledger';
import type { Watchable } from './storage/document';
import type { Shelf } from './storage/shelf';

export type Ledgers = { [K in Kind]: Ledger<RecordOf[K]> };

export type Plan = (book: Book, now: number) => Edit[];

export interface RefusedRecord {
  kind: Kind;
  id: string;
  code: string;
}

export interface NotebookState {
  book: Book;
  /** False for the first moments, while friends and shops show and the rest is being read. */
  complete: boolean;
  /** How many records exist in this version on this phone only. */
  unsent: number;
  refused: RefusedRecord[];
}

/** An account's friends, shops, staff and encounters on this phone. */
export interface Notebook extends Watchable<NotebookState> {
  /** Stores the edits that `plan` makes of the book as it then stands. Resolves once on disk. */
  change(plan: Plan): Promise<void>;
  /** Runs `work` on the complete notebook, with nothing else writing to it. */
  exclusively<T>(work: (ledgers: Ledgers) => Promise<T> | T): Promise<T>;
  /** Reads staff and encounters, which the first screen doesn't wait for. */
  complete(): Promise<void>;
  prepareViews(): Iterator<unknown>;
}

interface Needs {
  shelf: Shelf;
  /** The time to stamp edits with. */
  now(): number;
  onEdited(): void;
}

/** Neighbouring edits of one kind are stored together; the order among kinds is kept. */
function runsOf(edits: Edit[]): Edit[][] {
  const runs: Edit[][] = [];
  for (const edit of edits) {
    const run = runs.at(-1);
    if (run?.[0]?.kind === edit.kind) run.push(edit);
    else runs.push([edit]);
  }
  return runs;
}

export async function openNotebook({ shelf, now, onEdited }: Needs): Promise<Notebook> {
  const lock = new Mutex();
  const keeper = createBookKeeper();
  const { setState, ...state } = createStore<NotebookState>(() => ({
    book: keeper.apply({}),
    complete: false,
    unsent: 0,
    refused: [],
  }));
  let unpublished: Changes = {};

  const open = <K extends Kind>(kind: K): Promise<Ledger<RecordOf[K]>> =>
    openLedger(shelf, kind, (records) =>
      records.forEach((record) => addChange(unpublished, kind, record)),
    );

  function publish(ledgers: Partial<Ledgers>): void {
    const before = state.getState();
    const unsent = KINDS.flatMap((kind) =>
      [...(ledgers[kind]?.unsent ?? [])].map(([id, { refused }]) => ({ kind, id, code: refused })),
    );
    const refused = unsent.filter((record): record is RefusedRecord => record.code !== undefined);
    const book = Object.keys(unpublished).length > 0 ? keeper.apply(unpublished) : before.book;
    unpublished = {};
    setState({
      book,
      complete: KINDS.every((kind) => kind in ledgers),
      unsent: unsent.length,
      refused: sameValue(refused, before.refused) ? before.refused : refused,
    });
  }

  const [friends, shops] = await Promise.all([open('friends'), open('shops')]);
  publish({ friends, shops });
  let ledgers: Ledgers | undefined;

  const exclusively: Notebook['exclusively'] = (work) =>
    lock.runExclusive(async () => {
      if (!ledgers) {
        const [staff, encounters] = await Promise.all([open('staff'), open('encounters')]);
        publish((ledgers = { friends, shops, staff, encounters }));
      }
      try {
        return await work(ledgers);
      } finally {
        publish(ledgers);
      }
    });

  /** Checks a run of edits, and returns the step that stores it. */
  function stage<K extends Kind>(
    all: Ledgers,
    kind: K,
    run: EditOf<K>[],
    time: number,
  ): () => Promise<void> {
    const current = state.getState().book.tables.records[kind];
    const edited = new Map<string, RecordOf[K]>();
    for (const edit of run)
      edited.set(edit.id, applyEdit(edit, edited.get(edit.id) ?? current.get(edit.id), time));
    return () => all[kind].save([...edited.values()]);
  }

  return {
    ...state,
    exclusively,
    complete: () => exclusively(() => undefined),
    prepareViews: keeper.prepare,
    change: (plan) =>
      exclusively(async (all) => {
        const time = now();
        const steps = runsOf(plan(state.getState().book, time)).flatMap((run) =>
          run[0] ? stage<Kind>(all, run[0].kind, run, time) : [],
        );
        for (const store of steps) await store().finally(onEdited);
      }),
  };
}
