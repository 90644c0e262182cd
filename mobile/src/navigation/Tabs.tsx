import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { ArScanScreen } from '../screens/ArScanScreen';
import { BuildingScreen } from '../screens/BuildingScreen';
import { ConsoleScreen } from '../screens/ConsoleScreen';
import { ExhibitionDetailScreen } from '../screens/ExhibitionDetailScreen';
import { MoreScreen } from '../screens/MoreScreen';
import { ParkMapScreen } from '../screens/ParkMapScreen';
import { ParkScreen } from '../screens/ParkScreen';
import { PerformancesScreen } from '../screens/PerformancesScreen';
import { PostDetailScreen } from '../screens/PostDetailScreen';
import { SmartServicesScreen } from '../screens/SmartServicesScreen';
import { GuardedStack, Stack } from './stack';
import { StreetPanes } from './StreetPanes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const ownScreens = {
  ArTab: <Stack.Screen name="ArScan" component={ArScanScreen} />,
  StreetTab: (
    <>
      <Stack.Screen name="Street" component={StreetPanes} />
      <Stack.Screen name="Building" component={BuildingScreen} />
      <Stack.Screen
        name="ExhibitionDetail"
        component={ExhibitionDetailScreen}
      />
    </>
  ),
  ParkTab: <Stack.Screen name="Park" component={ParkScreen} />,
  MapTab: <Stack.Screen name="ParkMap" component={ParkMapScreen} />,
  MoreTab: (
    <>
      <Stack.Screen name="More" component={MoreScreen} />
      <Stack.Screen name="SmartServices" component={SmartServicesScreen} />
      <Stack.Screen name="Console" component={ConsoleScreen} />
    </>
  ),
};

const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  return (
    <Tab.Navigator tabBar={tabBar} screenOptions={{ headerShown: false }}>
      {Object.entries(ownScreens).map(([name, screens]) => (
        <Tab.Screen key={name} name={name}>
          {() => (
            <GuardedStack animation="default">
              {screens}
              <Stack.Screen name="PostDetail" component={PostDetailScreen} />
              <Stack.Screen
                name="Performances"
                component={PerformancesScreen}
              />
            </GuardedStack>
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
