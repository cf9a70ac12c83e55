import { router } from 'expo-router';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import { ScreenFocusProvider } from '@/features/common/screen-focus';
import { getTransactionEditorHref } from '@/features/transactions/transaction-hrefs';
import { TabBar, type TabBarItem } from '@/ui/tab-bar';
import { useTheme } from '@/ui/theme/theme';

const TAB_ICONS = { index: House, history: List, labour: Users, reports: ChartColumn };
const TAB_NAMES = Object.keys(TAB_ICONS) as (keyof typeof TAB_ICONS)[];

const ADD_BUTTON_INDEX = 2;

type TabButtonsProps = { selectedName: string | undefined; onSelect: (name: string) => void };

/** Memoised, because the navigator renders its tab bar on every navigation, also while it is covered. */
const TabButtons = memo(function TabButtons({ selectedName, onSelect }: TabButtonsProps): ReactNode {
  const { t } = useTranslation();
  const items = TAB_NAMES.map((name): TabBarItem => ({
    key: name,
    label: t(`shell.tabs.${name}`),
    icon: TAB_ICONS[name],
    isSelected: name === selectedName,
    onPress: () => onSelect(name),
  }));
  items.splice(ADD_BUTTON_INDEX, 0, {
    key: 'add',
    label: t('shell.tabs.add'),
    icon: Plus,
    isAction: true,
    onPress: () => router.navigate(getTransactionEditorHref()),
  });
  return <TabBar items={items} />;
});

function AppTabBar({ state, navigateToTab }: BottomTabBarProps): ReactNode {
  const selectTab = useLatestCallback((name: string) => {
    const route = state.routes.find((tabRoute) => tabRoute.name === name);
    if (route) navigateToTab(route.key);
  });
  return <TabButtons selectedName={state.routes[state.index]?.name} onSelect={selectTab} />;
}

export function TabsLayout(): ReactNode {
  const { colors } = useTheme();
  return (
    <Tabs
      tabBar={(props) => <AppTabBar {...props} />}
      screenLayout={({ children }) => <ScreenFocusProvider>{children}</ScreenFocusProvider>}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
