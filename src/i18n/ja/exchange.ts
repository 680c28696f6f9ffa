import type { Strings } from '../en';

export const exchange: Strings['exchange'] = {};
