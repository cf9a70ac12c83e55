import { router } from 'expo-router';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFocusProvider } from '@/features/common/screen-focus';
import { getTransactionEditorHref } from '@/features/transactions/transaction-hrefs';
import { TabBar, type TabBarItem } from '@/ui/tab-bar';
import { useTheme } from '@/ui/theme/theme';

const TAB_ICONS = { index: House, history: List, labour: Users, reports: ChartColumn };
type TabName = keyof typeof TAB_ICONS;

const ADD_BUTTON_INDEX = 2;

function AppTabBar({ state, navigateToTab }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const items = state.routes.map((route, index): TabBarItem => {
    const name = route.name as TabName;
    return {
      key: name,
      label: t(`shell.tabs.${name}`),
      icon: TAB_ICONS[name],
      isSelected: index === state.index,
      onPress: () => navigateToTab(route.key),
    };
  });
  items.splice(ADD_BUTTON_INDEX, 0, {
    key: 'add',
    label: t('shell.tabs.add'),
    icon: Plus,
    isAction: true,
    onPress: () => router.navigate(getTransactionEditorHref()),
  });
  return <TabBar items={items} />;
}

export function TabsLayout(): ReactNode {
  const { colors } = useTheme();
  return (
    <Tabs
      tabBar={(props) => <AppTabBar {...props} />}
      screenLayout={({ children }) => <ScreenFocusProvider>{children}</ScreenFocusProvider>}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    >
      {Object.keys(TAB_ICONS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
