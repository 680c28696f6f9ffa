import type { ReactElement } from 'react';
import { Header } from '../../../components/ui';
import { useStrings } from '../../../context/LanguageContext';

export default function MeScreen(): ReactElement {
  return <Header title={useStrings().tabs.me} />;
}
