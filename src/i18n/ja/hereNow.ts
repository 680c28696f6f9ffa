import type { Strings } from '../en';

export const hereNow: Strings['hereNow'] = {};
