import { parsePhoneNumberFromString } from 'libphonenumber-js';

const BETWEEN_NUMBERS = /[;,、/\n]|内線|(?<=\d{4}) +(?=[0+(][\d()-]{9})/;

/** The first number in the text as dialled in Japan, or nothing if none can be dialled. */
export function tidyPhone(text: string): string {
  for (const part of text.normalize('NFKC').split(BETWEEN_NUMBERS)) {
    const number = part && parsePhoneNumberFromString(part.replace(/^\s*0081/, '+81'), 'JP');
    if (!number || !number.isValid()) continue;
    return number.countryCallingCode === '81'
      ? number.formatNational({ formatExtension: (dialled) => dialled })
      : number.formatInternational({ formatExtension: (dialled) => dialled });
  }
  return '';
}
