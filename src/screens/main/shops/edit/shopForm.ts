import type { z } from 'zod';
import { readingOf, spellingOf } from '../../../../../domain/autoReading';
import type { ShopInput, shopInputSchema } from '../../../../../domain/fields';
import { BLANK_SHOP, filledFrom } from '../../../../../domain/shopDetails';
import type { RecordForm } from '../../../../hooks/useRecordForm';
import type { ShopStart } from '../routes';

export type ShopForm = RecordForm<z.input<typeof shopInputSchema>, ShopInput>['form'];

export function startingValues({ name = '', venue, position }: ShopStart): ShopInput {
  const typed = { ...BLANK_SHOP, ...position, name, reading: readingOf(spellingOf(name)) };
  return { ...typed, ...(venue && filledFrom(venue, typed)) };
}
