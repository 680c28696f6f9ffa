import { distanceBetween, positionOf } from '../../../../domain/geo';
import type { Listing } from '../listing';
import { compareNames, type NameForms, type NameMatch } from './names';

// How far apart, in metres, two listings of one venue may lie. A licence's position is worked out
// from its address, and is often the middle of the block.
const FARTHEST_MATCH = 200;
const REACH: Record<NameMatch, number> = { identical: 80, same: 80, similar: 50 };
const REACH_IN_DOUBT = 30;
const REACH_IN_ONE_SOURCE = 20;

/** What a poorer match of names counts for, in metres, when choosing between two matches. */
const HANDICAP: Record<NameMatch, number> = { identical: 0, same: 10, similar: 30 };
const CALL_CENTRE = /^0(?:120|570|800)-/;

export interface Candidate {
  listing: Listing;
  forms: NameForms;
  plot: string;
}

/** `undefined` unless both are known. */
const agree = (a: string, b: string): boolean | undefined => (a && b ? a === b : undefined);
const numberOf = (plot: string): string => /\d+-[\d-]+$/.exec(plot)?.[0] ?? '';

/**
 * How much doubt there is that two listings are one venue, the less the better, or `undefined` if
 * they are not. It is symmetric, which is what makes the order of imports not matter.
 */
export function doubtBetween(
  one: Candidate,
  other: Candidate,
  inOneFile: boolean,
): number | undefined {
  const names = compareNames(one.forms, other.forms);
  if (!names) return undefined;
  const [a, b] = [one.listing, other.listing];
  const [here, there] = [positionOf(a), positionOf(b)];
  const distance = here && there && distanceBetween(here, there);
  const samePlot = agree(one.plot, other.plot);
  const samePhone =
    CALL_CENTRE.test(a.phone) || CALL_CENTRE.test(b.phone) ? undefined : agree(a.phone, b.phone);

  // A source that lists one name twice means two branches, unless all else says otherwise.
  if (inOneFile || (a.osmId && b.osmId)) {
    const adjacent = distance !== undefined && distance <= REACH_IN_ONE_SOURCE;
    const together = a.kind === 'licence' ? (samePlot ?? adjacent) : samePlot || adjacent;
    const isRepeat =
      names === 'identical' && together && (samePhone !== false || agree(a.address, b.address));
    return isRepeat && (distance ?? 0) <= REACH.identical ? (distance ?? 0) : undefined;
  }

  if (distance === undefined) {
    return (samePlot ?? (samePhone && names !== 'similar')) ? HANDICAP[names] : undefined;
  }
  const otherPlot =
    a.kind === 'licence' && b.kind === 'licence'
      ? samePlot === false
      : agree(numberOf(one.plot), numberOf(other.plot)) === false;
  // Branches often give their head office's phone, so that doesn't outweigh another address.
  const isConfirmed = samePlot || (samePhone && !otherPlot);
  const isInDoubt = otherPlot || samePhone === false;
  const reach = isConfirmed ? FARTHEST_MATCH : isInDoubt ? REACH_IN_DOUBT : REACH[names];
  if (distance > reach || (otherPlot && samePhone === false)) return undefined;
  return distance + HANDICAP[names] + (isConfirmed ? 0 : FARTHEST_MATCH);
}
