import { router } from 'expo-router';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar, type TabBarItem } from '@/ui/tab-bar';
import { useTheme } from '@/ui/theme/theme';

import { useRouteNames } from './use-route-names';

const TABS = [
  { name: 'index', icon: House },
  { name: 'history', icon: List },
  { name: 'labour', icon: Users },
  { name: 'reports', icon: ChartColumn },
] as const;
const ADD_BUTTON_INDEX = 2;

function AppTabBar({ state, navigateToTab }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const items = TABS.flatMap(({ name, icon }): TabBarItem[] => {
    const route = state.routes.find((candidate) => [name, `${name}/index`].includes(candidate.name));
    if (!route) return [];
    const isSelected = route === state.routes[state.index];
    return [
      {
        key: name,
        label: t(`shell.tabs.${name}`),
        icon,
        isSelected,
        onPress: () => navigateToTab(route.key),
      },
    ];
  });
  items.splice(ADD_BUTTON_INDEX, 0, {
    key: 'add',
    label: t('shell.tabs.add'),
    icon: Plus,
    isAction: true,
    onPress: () => router.navigate('/transactions/edit'),
  });
  return <TabBar items={items} />;
}

export function TabsLayout(): ReactNode {
  const { colors } = useTheme();
  const routeNames = useRouteNames('(tabs)');
  return (
    <Tabs
      tabBar={(props) => <AppTabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    >
      {routeNames.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
