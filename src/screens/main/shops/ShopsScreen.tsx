import type { ReactElement } from 'react';
import { Header } from '../../../components/ui';
import { useStrings } from '../../../context/LanguageContext';

export default function ShopsScreen(): ReactElement {
  return <Header title={useStrings().tabs.shops} />;
}
