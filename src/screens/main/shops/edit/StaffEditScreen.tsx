import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Header, LoadingState, Screen } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
import type { ScreenProps } from '../../../../navigation/types';
import StaffForm from './StaffForm';

export default function StaffEditScreen({
  navigation,
  route,
}: ScreenProps<'StaffEdit'>): ReactElement {
  const { forms, shops } = useStrings();
  const { shopId, id } = route.params;
  const shop = useBook().shop(shopId);
  const complete = useStore(useAccount().notebook, (state) => state.complete);
  const header = (
    <Header
      title={id ? shops.staff.editTitle : shops.staff.newTitle}
      subtitle={shop?.name ?? forms.unknownShop}
      onBack={navigation.goBack}
    />
  );

  if (complete) return <StaffForm shopId={shopId} id={id} header={header} />;
  return (
    <Screen header={header}>
      <LoadingState />
    </Screen>
  );
}
