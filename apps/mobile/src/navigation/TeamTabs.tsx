import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { useTabBadges } from '../hooks/useTabBadges';
import { useStyles, useTheme } from '../hooks/useTheme';
import { ContactsScreen } from '../screens/ContactsScreen';
import { ScanScreen } from '../screens/ScanScreen';
import { ShareScreen } from '../screens/ShareScreen';
import { TasksScreen } from '../screens/TasksScreen';
import { TeamScreen } from '../screens/TeamScreen';
import { fonts, radius, sizes, spacing, textStyles, type Theme } from '../theme';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS = {
  Contacts: 'id-card',
  Scan: 'camera',
  Tasks: 'checkbox',
  Share: 'qr-code',
  Team: 'people',
} as const;

export function TeamTabs() {
  const { colours } = useTheme();
  const styles = useStyles(stylesFor);
  const { bottom } = useSafeAreaInsets();
  const { scansToReview, overdueTasks } = useTabBadges();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarStyle: { height: sizes.tabBar + bottom },
        tabBarAccessibilityLabel: route.name,
        tabBarActiveTintColor: colours.text,
        tabBarInactiveTintColor: colours.mutedText,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: textStyles.caption,
        tabBarBadgeStyle: styles.badge,
        tabBarIconStyle: styles.iconSlot,
        tabBarIcon: ({ focused }) => <TabIcon tab={route.name} focused={focused} />,
      })}
    >
      <Tab.Screen name="Contacts" component={ContactsScreen} />
      <Tab.Screen
        name="Scan"
        component={ScanScreen}
        options={{
          ...badge(scansToReview, `Scan, ${scansToReview} to review`),
          tabBarBadgeStyle: [styles.badge, { backgroundColor: colours.accent }],
        }}
      />
      <Tab.Screen
        name="Tasks"
        component={TasksScreen}
        options={badge(overdueTasks, `Tasks, ${overdueTasks} overdue`)}
      />
      <Tab.Screen name="Share" component={ShareScreen} />
      <Tab.Screen name="Team" component={TeamScreen} />
    </Tab.Navigator>
  );
}

function badge(count: number, spokenLabel: string): BottomTabNavigationOptions {
  if (count === 0) return {};
  return { tabBarBadge: count > 99 ? '99+' : count, tabBarAccessibilityLabel: spokenLabel };
}

function TabIcon({ tab, focused }: { tab: keyof TabRoutes; focused: boolean }) {
  const styles = useStyles(stylesFor);
  if (!focused) return <Icon name={`${ICONS[tab]}-outline`} size={23} />;
  return (
    <View style={styles.pill}>
      <Icon name={ICONS[tab]} size={20} colour="onPrimary" />
    </View>
  );
}

const PILL = { width: 52, height: 30 };

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    iconSlot: { ...PILL, marginVertical: 2 },
    pill: {
      ...PILL,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colours.primary,
    },
    badge: {
      top: -spacing.xs,
      end: 0,
      color: colours.background,
      fontFamily: fonts.semibold,
      fontSize: 11,
      boxShadow: `0 0 0 2px ${colours.background}`,
    },
  });
