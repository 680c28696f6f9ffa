import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Header, Screen, Settling, Stack } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';

interface Props {
  subtitle?: string;
  footer?: ReactNode;
  children: ReactNode;
}

export default function PreviewPage({ subtitle, footer, children }: Props): ReactElement {
  const { title } = useStrings().exchange.preview;
  const navigation = useNavigation();
  const header = <Header title={title} subtitle={subtitle} onBack={navigation.goBack} />;
  return (
    <Screen
      variant="form"
      header={header}
      footer={
        footer && (
          <Settling>
            <Stack gap="sm">{footer}</Stack>
          </Settling>
        )
      }
    >
      {children}
    </Screen>
  );
}
