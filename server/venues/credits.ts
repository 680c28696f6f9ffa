import type { VenueCredit } from '../../domain/wire/venue';
import type { Queries } from '../db/database';
import { venueSources } from '../db/schema/venues';

const LICENCE_TERMS = new Map([
  ['ODbL 1.0', 'https://www.openstreetmap.org/copyright'],
  ['PDL 1.0', 'https://www.digital.go.jp/resources/open_data/public_data_license_v1.0'],
  ['CC BY 4.0', 'https://creativecommons.org/licenses/by/4.0/'],
  ['CC BY 2.1 JP', 'https://creativecommons.org/licenses/by/2.1/jp/'],
]);

export async function listCredits(db: Queries): Promise<VenueCredit[]> {
  const { credit, licence } = venueSources;
  const credits = await db
    .selectDistinct({ text: credit, licence })
    .from(venueSources)
    .orderBy(credit, licence);
  return credits.map((row) => ({ ...row, url: LICENCE_TERMS.get(row.licence) }));
}
