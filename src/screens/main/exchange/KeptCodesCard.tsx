import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatShareId } from '../../../../domain/shareCode';
import { Card, IconButton, ListRow, useConfirm } from '../../../components/ui';
import { useAccount } from '../../../context/AppContext';
import { useStrings } from '../../../context/LanguageContext';
import { useBook } from '../../../hooks/useBook';
import { useTonight } from '../../../hooks/useTonight';
import { dotted } from '../../../i18n/dotted';
import type { StackNavigation } from '../../../navigation/types';
import type { KeptCode } from '../../../store/keptCodes';

const MARKS = {
  waiting: { icon: 'cloud-offline-outline', tint: 'neutral' },
  ready: { icon: 'checkmark', tint: 'good' },
  notFound: { icon: 'help', tint: 'warning' },
} as const;

/** The codes that were taken with no signal. */
export default function KeptCodesCard(): ReactElement | null {
  const { actions, dates, exchange } = useStrings();
  const words = exchange.kept;
  const navigation = useNavigation<StackNavigation>();
  const { keptCodes } = useAccount();
  const { codes } = useStore(keptCodes);
  const book = useBook();
  const tonight = useTonight();
  const confirm = useConfirm();
  if (codes.length === 0) return null;

  function occasionOf({ night, shopId }: KeptCode): string {
    const when =
      night === tonight.night ? exchange.addedYou.when.tonight : dates.day(night, tonight.night);
    return dotted(when, shopId && book.shop(shopId)?.name);
  }

  async function discard({ shareId, status }: KeptCode): Promise<void> {
    const agreed =
      status === 'notFound' ||
      (await confirm({
        title: words.question,
        message: words.consequence,
        choices: [{ value: true, title: actions.discard, variant: 'danger' }],
      }));
    if (agreed) await keptCodes.drop(shareId);
  }

  return (
    <Card rows icon="bookmark-outline" title={words.title}>
      {codes.map((code) => {
        const { shareId, kind, status } = code;
        const title = code.name || formatShareId(shareId);
        return (
          <ListRow
            key={shareId}
            {...MARKS[status]}
            title={title}
            subtitle={occasionOf(code)}
            detail={words.status[status]}
            onPress={() =>
              navigation.navigate('CodePreview', { shareId, kind, fromSavedCodes: true })
            }
            control={
              <IconButton
                variant="bare"
                icon="close"
                label={words.discard(title)}
                onPress={() => discard(code)}
              />
            }
          />
        );
      })}
    </Card>
  );
}
