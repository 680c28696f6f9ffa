import type { ReactElement } from 'react';
import { useStrings } from '../../../../context/LanguageContext';
import MyCode from './MyCode';

export default function MyQrScreen(): ReactElement {
  return <MyCode {...useStrings().exchange.myQr} />;
}
