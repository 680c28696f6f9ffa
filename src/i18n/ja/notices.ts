import type { Strings } from '../en';

export const notices: Strings['notices'] = {};
