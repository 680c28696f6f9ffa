import type { Strings } from '../en';

export const account: Strings['account'] = {};
