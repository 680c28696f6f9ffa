import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PRIVACY_NOTICE } from '../../domain/privacyNotice';
import { Card, Header, Screen, Text } from '../components/ui';
import { useLanguage } from '../context/LanguageContext';

export default function PrivacyScreen(): ReactElement {
  const navigation = useNavigation();
  const { title, lead, sections } = PRIVACY_NOTICE[useLanguage()];
  return (
    <Screen header={<Header title={title} onBack={navigation.goBack} />}>
      <Text>{lead}</Text>
      {sections.map(({ heading, paragraphs }) => (
        <Card key={heading} title={heading}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} tone="secondary">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
