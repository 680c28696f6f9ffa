import type { VenueCredit } from '../../../domain/wire/venue';
import type { Publisher } from './read/entry';
import { Tally } from './tally';

/** The share of a list's rows that must lie in one city, or prefecture, for it to be the publisher. */
const MOST = 0.8;

export type Credit = Pick<VenueCredit, 'text' | 'licence'>;

/** PDL and CC BY both ask that a change be mentioned along with the source. */
const adaptedFrom = (source: string): string => `${source}を加工して作成`;

/** Works out a file's credit from what its rows say. */
export class CreditFinder {
  private known?: 'osm' | 'ministry';
  private readonly municipalities = new Tally<string>();
  private readonly prefectures = new Tally<string>();

  note(publisher: Publisher): void {
    if (typeof publisher === 'string') {
      this.known = publisher;
      return;
    }
    if (publisher.municipality) this.municipalities.add(publisher.municipality);
    if (publisher.prefecture) this.prefectures.add(publisher.prefecture);
  }

  /** A city's file doesn't state its licence, so its credit is an assumption. */
  get isAssumed(): boolean {
    return !this.known;
  }

  creditFor(fileName: string): Credit {
    if (this.known === 'osm') return { text: '© OpenStreetMap contributors', licence: 'ODbL 1.0' };
    if (this.known === 'ministry') {
      return { text: adaptedFrom('厚生労働省「食品衛生申請等システム」'), licence: 'PDL 1.0' };
    }
    const publisher = this.municipalities.holding(MOST) ?? this.prefectures.holding(MOST);
    return {
      text: adaptedFrom(
        publisher ? `${publisher}の食品営業許可データ` : `食品営業許可データ（${fileName}）`,
      ),
      licence: 'CC BY 4.0',
    };
  }
}
