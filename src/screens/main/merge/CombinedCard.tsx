import type { ReactElement } from 'react';
import { isBlank } from '../../../../domain/text';
import { Card, Field, Text } from '../../../components/ui';
import { useStrings } from '../../../context/LanguageContext';
import { dotted } from '../../../i18n/dotted';
import JoinedValue from './JoinedValue';
import type { Pairing } from './pairing';
import type { Joined } from './useMergeChoices';
import { SINGLE_FIELDS, wordField } from './wordField';

interface Props {
  pairing: Pairing;
  joined: Joined[];
}

/** What the record that stays will have, apart from the choices. */
export default function CombinedCard({ pairing, joined }: Props): ReactElement {
  const strings = useStrings();
  const words = strings.merge;
  const { target, source, plan, linked } = pairing;
  const settled = SINGLE_FIELDS.filter((name) =>
    plan.conflicts.every(({ field }) => field !== name),
  )
    .map((name) => wordField(strings, name, plan.values))
    .filter(({ text }) => text);
  const staff = target.staff + source.staff;
  const carried = [
    words.encounters(target.encounters + source.encounters),
    staff > 0 && words.staff(staff),
    linked && words.linkKept,
  ];

  return (
    <Card icon="git-merge-outline" title={words.combined}>
      {settled.map(({ label, text }) => (
        <Field key={label} label={label}>
          <Text>{text}</Text>
        </Field>
      ))}
      {joined
        .filter(({ value, editable }) => editable || !isBlank(value))
        .map((one) => (
          <JoinedValue key={one.field} {...one} />
        ))}
      <Text preset="small" tone="secondary">
        {dotted(...carried)}
      </Text>
    </Card>
  );
}
