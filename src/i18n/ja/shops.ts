import type { Strings } from '../en';

export const shops: Strings['shops'] = {};
