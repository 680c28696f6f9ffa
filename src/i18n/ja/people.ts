import type { Strings } from '../en';

export const people: Strings['people'] = { upToDate: '最新の状態です' };
