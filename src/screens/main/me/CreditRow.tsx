import type { ReactElement } from 'react';
import { Icon, ListRow } from '../../../components/ui';
import { useServices } from '../../../context/AppContext';

interface Props {
  text: string;
  licence: string;
  /** Where the licence's terms are. */
  url?: string;
}

export default function CreditRow({ text, licence, url }: Props): ReactElement {
  const { system } = useServices();
  if (!url) return <ListRow title={text} subtitle={licence} />;
  return (
    <ListRow
      role="link"
      title={text}
      subtitle={licence}
      trailing={<Icon name="open-outline" size="small" tone="faint" />}
      onPress={() => system.openUrl(url)}
    />
  );
}
