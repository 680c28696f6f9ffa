import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Header, Screen } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';

interface Props {
  subtitle?: string;
  footer?: ReactNode;
  children: ReactNode;
}

export default function PreviewPage({ subtitle, ...screen }: Props): ReactElement {
  const { title } = useStrings().exchange.preview;
  const navigation = useNavigation();
  const header = <Header title={title} subtitle={subtitle} onBack={navigation.goBack} />;
  return <Screen variant="form" header={header} {...screen} />;
}
