import { recentlyDeleted } from '../../domain/deletion';
import { byKind } from '../../domain/records';
import type { Phone } from '../support/phone';

/** Everything that the stores have loaded for the signed-in account, as JSON-compatible values. */
export function readUserData({ account, book, stores }: Phone) {
  const { drafts, hiddenMemos, links } = account;
  return {
    records: byKind((kind) => [...book.tables.records[kind].values()]),
    people: book.people().map(({ id, nickname }) => ({
      nickname,
      hiddenMemo: hiddenMemos.read(id),
      metAt: book.visitsOf(id).map(({ shop }) => shop?.name ?? null),
    })),
    shops: book.shops().map(({ id, name }) => ({
      name,
      hiddenMemo: hiddenMemos.read(id),
      staff: book.staffAt(id).map((staff) => [staff.name, hiddenMemos.read(staff.id)]),
    })),
    restorableIds: recentlyDeleted(book, account.now()).map(({ id }) => id),
    unsentCount: account.notebook.getState().unsent,
    syncProgress: account.syncProgress.getState(),
    profile: account.profile.getState(),
    linkedProfiles: [...links.getState().profiles.values()],
    linksSyncedAt: links.getState().syncedAt,
    tonight: account.tonight.getState(),
    keptCodes: account.keptCodes.getState().codes,
    drafts: drafts.list(),
    settings: stores.settings.getState(),
    reminderChoices: stores.reminders.choices.getState(),
  };
}
