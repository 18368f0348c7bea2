import { HomeScreen } from './HomeScreen';

export const homeArea = {
  tab: { name: 'Home', icon: 'home', component: HomeScreen },
};
