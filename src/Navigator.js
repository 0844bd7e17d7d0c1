import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AccountScreen from './account/AccountScreen';
import HistoryScreen from './history/HistoryScreen';
import ResultsScreen from './results/ResultsScreen';
import SearchScreen from './search/SearchScreen';
import MapPickerScreen from './startPoint/MapPickerScreen';
import Icon from './ui/Icon';
import { colors, typography } from './ui/theme';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 56;
const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    card: colors.bar,
    border: colors.border,
  },
};
const FULL_SCREEN_OPTIONS = {
  tabBarButton: () => null,
  tabBarItemStyle: { display: 'none' },
  tabBarStyle: { display: 'none' },
};

function createTabOptions(icon) {
  return {
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
    ),
  };
}

export default function Navigator({ onReady }) {
  const insets = useSafeAreaInsets();
  return (
    <NavigationContainer theme={THEME} onReady={onReady}>
      <Tab.Navigator
        backBehavior="history"
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: colors.text,
          tabBarInactiveTintColor: colors.secondaryText,
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: { ...typography.badge, fontWeight: 'normal' },
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        }}
      >
        <Tab.Screen name="Search" component={SearchScreen} options={createTabOptions('search')} />
        <Tab.Screen name="History" component={HistoryScreen} options={createTabOptions('time')} />
        <Tab.Screen
          name="Account"
          component={AccountScreen}
          options={createTabOptions('person-circle')}
        />
        <Tab.Screen name="Results" component={ResultsScreen} options={FULL_SCREEN_OPTIONS} />
        <Tab.Screen name="MapPicker" component={MapPickerScreen} options={FULL_SCREEN_OPTIONS} />
      </Tab.Navigator>
    </NavigationContainer>
  );
}
