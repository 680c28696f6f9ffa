import type { Strings } from '../en';

export const me: Strings['me'] = {};
