import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ageOn } from '../../../../../domain/birthdays';
import type { Person } from '../../../../../domain/book/filing';
import { isBlank } from '../../../../../domain/text';
import TraitsView from '../../../../components/TraitsView';
import { Card, Field, ListRow, Text } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { useToday } from '../../../../hooks/useToday';
import { dotted } from '../../../../i18n/dotted';
import type { StackNavigation } from '../../../../navigation/types';
import { wordNoted } from '../wordNoted';

interface Props {
  person: Person;
  lastNote: string | undefined;
}

export default function AboutCard({ person, lastNote }: Props): ReactElement {
  const strings = useStrings();
  const { fields, people } = strings;
  const navigation = useNavigation<StackNavigation>();
  const { id, appearance, drinks, hobbies, keywords, birthday, memo } = person;
  const age = ageOn(birthday, useToday());
  const noted = wordNoted(strings, person.friend);

  const shown = [
    lastNote,
    appearance,
    drinks,
    hobbies,
    keywords,
    birthday,
    memo,
    Object.keys(noted),
  ];
  if (shown.every(isBlank)) {
    return (
      <Card rows>
        <ListRow
          chevron
          icon="create-outline"
          {...people.detail.blank}
          onPress={() => navigation.navigate('FriendEdit', { id })}
        />
      </Card>
    );
  }

  const remarks = {
    ...noted,
    birthday: dotted(age !== undefined && people.birthdays.age(age), noted.birthday),
  };
  return (
    <Card>
      {lastNote ? (
        <Field label={people.detail.lastNote}>
          <Text preset="strong" tone="ember" numberOfLines={3}>
            {people.detail.quoted(lastNote)}
          </Text>
        </Field>
      ) : null}
      <TraitsView traits={person} remarks={remarks} />
      {memo ? (
        <Field label={fields.memo}>
          <Text selectable>{memo}</Text>
        </Field>
      ) : null}
    </Card>
  );
}
