import type { Strings } from '../en';

export const people: Strings['people'] = {};
