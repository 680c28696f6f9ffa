import type { ReactElement } from 'react';
import NothingSaved from '../../../../components/NothingSaved';
import { Button } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import Notices from './Notices';

interface Props {
  onAdd(): void;
}

export default function NoOneYet({ onAdd }: Props): ReactElement {
  const { empty, fetching, notFetched, edit } = useStrings().people;
  return (
    <NothingSaved
      icon="people-outline"
      title={empty}
      fetching={fetching}
      notFetched={notFetched}
      above={<Notices />}
    >
      <Button icon="add" title={edit.newTitle} onPress={onAdd} />
    </NothingSaved>
  );
}
