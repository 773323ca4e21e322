import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import Icon from '../design-system/components/Icon';
import { spacing, touchTarget } from '../design-system/tokens';
import CaddieStackNavigator from './CaddieStackNavigator';
import CoachStackNavigator from './CoachStackNavigator';
import LearnStackNavigator from './LearnStackNavigator';
import ProfileStackNavigator from './ProfileStackNavigator';
import RulesStackNavigator from './RulesStackNavigator';

const Tab = createBottomTabNavigator();

function createTabOptions(label, icon) {
  return {
    tabBarLabel: label,
    // The default label appends the tab's position in English.
    tabBarAccessibilityLabel: label,
    tabBarIcon: (tab) => (
      <Icon
        name={tab.focused ? icon : `${icon}-outline`}
        size={25}
        color={tab.focused ? 'primary' : 'textMuted'}
      />
    ),
  };
}

/** The five bottom tabs. */
export default function TabNavigator() {
  const { t } = useTranslation();
  const { colors, typography, border } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: typography.small,
        tabBarStyle: {
          height: touchTarget.large + spacing.xs + bottom,
          borderTopWidth: border.borderWidth,
        },
      }}
    >
      <Tab.Screen
        name="Caddie"
        component={CaddieStackNavigator}
        options={createTabOptions(t('tabs.caddie'), 'golf')}
      />
      <Tab.Screen
        name="Rules"
        component={RulesStackNavigator}
        options={createTabOptions(t('tabs.rules'), 'book')}
      />
      <Tab.Screen
        name="Learn"
        component={LearnStackNavigator}
        options={createTabOptions(t('tabs.learn'), 'school')}
      />
      <Tab.Screen
        name="Coach"
        component={CoachStackNavigator}
        options={createTabOptions(t('tabs.coach'), 'chatbubble-ellipses')}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileStackNavigator}
        options={createTabOptions(t('tabs.profile'), 'person')}
      />
    </Tab.Navigator>
  );
}
