import type { Strings } from '../en';

export const merge: Strings['merge'] = {};
