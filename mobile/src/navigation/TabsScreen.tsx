import {useCurrentUser} from '@core/session';
import {CollaborationsScreen} from '@features/collaborations';
import {ContactsScreen} from '@features/contacts';
import {FeedScreen} from '@features/listings';
import {ProfileScreen} from '@features/profile';
import {SavedSearchesScreen, SearchScreen} from '@features/searches';
import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {TabRoutes} from '@shared/types/navigation';
import type {ReactNode} from 'react';
import {WaveTabBar} from './WaveTabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <WaveTabBar {...props} />;
}

export function TabsScreen(): ReactNode {
  const {role} = useCurrentUser();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {role === 'client' && <Tab.Screen name="Feed" component={FeedScreen} />}
      <Tab.Screen name="Collaborations" component={CollaborationsScreen} />
      {role === 'agent' && (
        <Tab.Screen name="Contacts" component={ContactsScreen} />
      )}
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="SavedSearches" component={SavedSearchesScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
