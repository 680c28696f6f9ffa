import type { ReactElement } from 'react';
import { ListRow, useConfirm } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';

export default function ExportRow(): ReactElement {
  const { access } = useAccount();
  const { title, hint, message, download } = useStrings().account.export;
  const confirm = useConfirm();

  async function exportData(): Promise<void> {
    if (await confirm({ title, message, choices: [{ value: true, title: download }] })) {
      await access.exportData();
    }
  }

  return <ListRow icon="download-outline" title={title} subtitle={hint} onPress={exportData} />;
}
