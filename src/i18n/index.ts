import type { Language } from '../../domain/language';
import { en, type Strings } from './en';
import { ja } from './ja';

export type { Strings };

export const catalogues: Record<Language, Strings> = { en, ja };
