import { CommonActions, useNavigation } from '@react-navigation/native';

import type { ScreenProps } from '../../navigation/routes';

/** Returns to a new case's form if one is in the stack, because a second would share its draft. */
export function useOpenNewCaseForm(): (customerId: string) => void {
  const navigation = useNavigation<ScreenProps<'CustomerProfile'>['navigation']>();
  return function openNewCaseForm(customerId) {
    const { key, index, routes } = navigation.getState();
    const formRoute = routes.find(
      ({ name, params = {} }) => name === 'CaseForm' && !('caseId' in params),
    );
    if (!formRoute) {
      navigation.navigate('CaseForm', { customerId });
      return;
    }
    navigation.dispatch({
      ...CommonActions.setParams({ customerId }),
      source: formRoute.key,
      target: key,
    });
    navigation.pop(index - routes.indexOf(formRoute));
  };
}
