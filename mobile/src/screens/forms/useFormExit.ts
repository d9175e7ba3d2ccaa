import {
  StackActions,
  useNavigation,
  useRoute,
  type StackActionType,
} from '@react-navigation/native';

import type { StackRoutes } from '../../navigation/routes';

/**
 * Removes a saved form from the stack. A slow save can end after the user has moved on, so these
 * actions address the form's own route, where `goBack` and `replace` address the focused one.
 */
export function useFormExit() {
  const navigation = useNavigation();
  const route = useRoute();

  function dispatchToOwnRoute(action: StackActionType) {
    const state = navigation.getState();
    if (state?.routes.some(({ key }) => key === route.key)) {
      navigation.dispatch({ ...action, target: state.key });
    }
  }

  return {
    closeForm: () => dispatchToOwnRoute(StackActions.pop()),
    replaceForm: <Name extends keyof StackRoutes>(name: Name, params: StackRoutes[Name]) =>
      dispatchToOwnRoute(StackActions.replace(name, params)),
  };
}
