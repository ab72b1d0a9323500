import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { IslandTabBar } from './IslandTabBar';

const Tab = createBottomTabNavigator();

function renderTabBar(tabBarProps) {
  return <IslandTabBar {...tabBarProps} />;
}

export function HomeTabs() {
  return (
    <Tab.Navigator
      initialRouteName="World"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={renderTabBar}
    >
      <Tab.Screen
        name="Workshop"
        getComponent={() => require('../screens/WorkshopScreen').WorkshopScreen}
      />
      <Tab.Screen
        name="Challenges"
        getComponent={() =>
          require('../screens/ChallengesScreen').ChallengesScreen
        }
      />
      <Tab.Screen
        name="World"
        getComponent={() => require('../screens/WorldScreen').WorldScreen}
      />
      <Tab.Screen
        name="Gallery"
        getComponent={() => require('../screens/GalleryScreen').GalleryScreen}
      />
      <Tab.Screen
        name="Games"
        getComponent={() => require('../screens/GamesScreen').GamesScreen}
      />
    </Tab.Navigator>
  );
}
