import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import type { Language } from '../../domain/language';
import { catalogues, type Strings } from '../i18n';

const LanguageContext = createContext<Language>('en');

interface Props {
  language: Language;
  children: ReactNode;
}

export function LanguageProvider({ language, children }: Props): ReactElement {
  return <LanguageContext value={language}>{children}</LanguageContext>;
}

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function useStrings(): Strings {
  return catalogues[useLanguage()];
}
