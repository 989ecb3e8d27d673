import { useIsFocused, useNavigation, useRoute } from 'expo-router';
import { CommonActions, usePreventRemoveContext } from 'expo-router/react-navigation';
import { useEffect } from 'react';

/**
 * Returns whether a screen below this route has unsaved changes. If so, this route closes and that
 * screen asks to discard them; on confirmation this route opens again, directly above the tabs.
 */
export function useDiscardPrompt(): boolean {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const isFocused = useIsFocused();
  const hasUnsavedChanges = Object.keys(usePreventRemoveContext().preventedRoutes).length > 0;

  useEffect(() => {
    const state = navigation.getState();
    if (!isFocused || !hasUnsavedChanges || !state) return;
    const routes = [...state.routes.slice(0, 1), { name, params }];
    navigation.goBack();
    navigation.dispatch(CommonActions.reset({ ...state, index: 1, routes }));
  }, [isFocused, hasUnsavedChanges, navigation, name, params]);

  return hasUnsavedChanges;
}
