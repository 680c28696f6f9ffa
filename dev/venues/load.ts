import type { Database } from '../../server/db/database';
import { addSource } from '../../server/venues/import/store/sources';
import { changingVenues, saveVenues } from '../../server/venues/import/store/venues';
import { SAMPLE_CREDIT, SAMPLE_VENUES } from './sampleVenues';

/** Puts the fixed list into the real table under its own ids. Doing so again changes nothing. */
export function loadSampleVenues(db: Database): Promise<void> {
  return changingVenues(db, async (tx) => {
    const { added } = await saveVenues(tx, SAMPLE_VENUES);
    if (added === 0) return;
    const { text: credit, licence } = SAMPLE_CREDIT;
    await addSource(tx, {
      kind: 'licence',
      fileName: 'sample venues',
      credit,
      licence,
      changedAt: new Date(),
    });
  });
}
