import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, Card, ListRow, useToast } from '../../components/ui';
import { useStores } from '../../context/AppContext';
import { useStrings } from '../../context/LanguageContext';
import { useConfirmErase } from '../../hooks/useConfirmErase';
import type { Copy } from '../../store/copies';

/** What signed-out accounts have left on this phone, with a way to erase each. */
export default function LeftCopies(): ReactElement | null {
  const { session } = useStores();
  const words = useStrings().account.copy;
  const confirmErase = useConfirmErase();
  const toast = useToast();
  const { data: copies, refetch } = useQuery({ queryKey: ['copies'], queryFn: session.copies });
  if (!copies?.length) return null;

  async function erase(copy: Copy): Promise<void> {
    if (!(await confirmErase(copy))) return;
    await session.eraseCopy(copy.userId);
    await refetch();
    toast(words.erased);
  }

  return (
    <Card rows title={words.keptHere}>
      {copies.map((copy) => {
        const name = copy.nickname || words.unnamed;
        return (
          <ListRow
            key={copy.userId}
            title={name}
            subtitle={words.holds(copy.people, copy.shops)}
            control={
              <Button
                compact
                variant="secondary"
                title={words.erase}
                label={words.eraseOf(name)}
                onPress={() => erase(copy)}
              />
            }
          />
        );
      })}
    </Card>
  );
}
