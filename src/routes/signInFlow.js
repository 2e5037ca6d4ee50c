import { ROUTES } from './routeNames';

function WelcomeRoute() {
  return null;
}

export function ChoosePathRoute() {
  return null;
}

export const signInScreens = [
  { name: ROUTES.welcome, component: WelcomeRoute },
];
