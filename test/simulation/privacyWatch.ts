import { TRAITS, type Trait } from '../../domain/fields';
import type { WireReply, WireRequest } from '../support/phone';

export const SECRET = 'SECRET';

interface Owner {
  profileId?: string;
  /** What the server holds as visible, as its replies to updates show. */
  visible: Trait[];
  /** Each time a user switched a field on, until the server takes it or they switch it off. */
  shows: Set<{ phone: number; field: Trait }>;
  /** Switched off, with no "show" on its way from any phone. */
  mustEndHidden: Set<Trait>;
}

export type PrivacyWatch = ReturnType<typeof createPrivacyWatch>;

/** Reads all traffic, and notes whatever shouldn't have been in it. */
export function createPrivacyWatch() {
  const leaks: string[] = [];
  const owners = [0, 1].map((): Owner => ({
    visible: ['nickname', 'reading'],
    shows: new Set(),
    mustEndHidden: new Set(),
  }));

  function requireOnly(visible: Trait[], profile: Record<string, unknown>, where: string) {
    for (const field of TRAITS)
      if (field in profile && !visible.includes(field)) leaks.push(`private ${field} in ${where}`);
  }

  return {
    leaks,
    owners,

    switched(account: number, phone: number, field: Trait, visible: boolean) {
      const { shows, mustEndHidden } = owners[account];
      for (const show of shows)
        if (show.phone === phone && show.field === field) shows.delete(show);
      if (visible) shows.add({ phone, field });
      if ([...shows].some((show) => show.field === field)) mustEndHidden.delete(field);
      else mustEndHidden.add(field);
    },

    /** Call when a request leaves. Gives the function to call each time the server answers it. */
    sent(account: number, phone: number, { method, path, body }: WireRequest) {
      const owner = owners[account];
      const asked = [...owner.shows].filter((show) => show.phone === phone);
      const isUpdate = method === 'PUT';
      if (body.includes(SECRET)) leaks.push(`hidden memo in ${path}`);
      if (isUpdate) requireOnly(JSON.parse(body).visibleFields, JSON.parse(body), 'an update');

      return ({ status, data }: WireReply) => {
        if (status !== 200 || path === '/sync') return;
        const reply = JSON.parse(data);
        owner.profileId ??= reply.profile?.id;
        if (isUpdate) {
          for (const field of reply.visibleFields as Trait[]) {
            const show = asked.find((candidate) => candidate.field === field);
            if (show) owner.shows.delete(show);
            else if (!owner.visible.includes(field)) leaks.push(`${field} published unasked`);
          }
          owner.visible = reply.visibleFields;
        }
        for (const profile of reply.profiles ?? [reply.profile ?? reply]) {
          requireOnly(
            owners.find(({ profileId }) => profileId === profile.id)!.visible,
            profile,
            path,
          );
        }
      };
    },
  };
}
