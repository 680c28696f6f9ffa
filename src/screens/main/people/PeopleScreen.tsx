import type { ReactElement } from 'react';
import { Header } from '../../../components/ui';
import { useStrings } from '../../../context/LanguageContext';

export default function PeopleScreen(): ReactElement {
  return <Header title={useStrings().tabs.people} />;
}
