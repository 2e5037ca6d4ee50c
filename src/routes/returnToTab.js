import { StackActions } from '@react-navigation/native';

import { ROUTES } from './routeNames';

/** Closes every screen above the tabs, and selects the tab `routeName`. */
export function returnToTab(navigation, routeName) {
  navigation.dispatch(StackActions.popTo(ROUTES.home, { screen: routeName }));
}
