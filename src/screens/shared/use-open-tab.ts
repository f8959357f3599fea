import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useCallback } from 'react';

const FIRST_SCREEN_BY_TAB = {
  palette: 'index',
  mix: 'mix',
  reference: 'reference',
  book: 'mixing-book',
};

type OpenTab = (tab: keyof typeof FIRST_SCREEN_BY_TAB, params?: Record<string, string>) => void;

/**
 * Returns a function that shows a tab's first screen and closes whatever lay over it. From outside
 * the tab, `router.navigate` and `router.dismissTo` would push a second copy of that screen.
 */
export function useOpenTab(): OpenTab {
  const navigation = useNavigation();
  return useCallback(
    (tab, params) => {
      const stackParams = { screen: FIRST_SCREEN_BY_TAB[tab], params, pop: true };
      const tabParams = { screen: `(${tab})`, params: stackParams };
      navigation.dispatch(CommonActions.navigate('(tabs)', tabParams, { pop: true }));
    },
    [navigation],
  );
}
