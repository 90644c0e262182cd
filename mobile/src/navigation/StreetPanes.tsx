import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Screen, Segments } from '../components/common';
import { CityHubScreen } from '../screens/CityHubScreen';
import { ExhibitionsScreen } from '../screens/ExhibitionsScreen';
import { ShopsScreen } from '../screens/ShopsScreen';
import { space } from '../styles/theme';
import type { Routes } from './routes';
import { guardScreen } from './stack';

const Panes = createBottomTabNavigator<Routes>();

const labels: Record<string, string> = {
  Exhibitions: 'Exhibitions',
  CityHub: 'City Hub',
  Shops: 'Shops',
};

const switcher = ({ state, navigation }: BottomTabBarProps) => (
  <View style={styles.switcher}>
    <Segments
      label="Street"
      choices={labels}
      value={state.routeNames[state.index]}
      onChange={name => navigation.navigate(name)}
    />
  </View>
);

export function StreetPanes() {
  return (
    <Screen title="Street">
      <Panes.Navigator
        tabBar={switcher}
        screenLayout={guardScreen}
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      >
        <Panes.Screen name="Exhibitions" component={ExhibitionsScreen} />
        <Panes.Screen name="CityHub" component={CityHubScreen} />
        <Panes.Screen name="Shops" component={ShopsScreen} />
      </Panes.Navigator>
    </Screen>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
