import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';

/** Shows a shop in place of this screen and of Here now, so that Back leads to neither. */
export function useOpenShop(): (id: string) => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  return (id) => {
    // A second tap may land while the screen is on its way out.
    if (!navigation.isFocused()) return;
    navigation.dispatch((state) => {
      const beneath = state.routes.filter((route) => route.key !== key && route.name !== 'HereNow');
      const routes = [...beneath, { key: `${key}-shop`, name: 'ShopDetail', params: { id } }];
      return CommonActions.reset({ ...state, routes, index: beneath.length });
    });
  };
}
