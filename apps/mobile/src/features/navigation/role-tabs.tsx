import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Settings from 'lucide-react-native/icons/settings';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { CoveredEdge, TabBar, type Tab } from '@/ui';

const SCREEN_OPTIONS = { headerShown: false };

function aboveTabBar({ children }: { children: ReactNode }): ReactElement {
  return <CoveredEdge edge="bottom">{children}</CoveredEdge>;
}

function RoleTabs({ tabs }: { tabs: readonly Tab[] }): ReactNode {
  const { t } = useTranslation();
  const all = [...tabs, { name: 'settings', label: t('common.settings'), icon: Settings }];
  const tabBar = ({ state, navigation }: BottomTabBarProps): ReactNode => (
    <TabBar
      tabs={all}
      current={state.routes[state.index]?.name}
      onChoose={(name) => navigation.navigate(name)}
    />
  );
  return (
    <Tabs screenOptions={SCREEN_OPTIONS} screenLayout={aboveTabBar} tabBar={tabBar}>
      {all.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

export function FarmerTabs(): ReactNode {
  const { t } = useTranslation();
  const tabs = [
    { name: 'index', label: t('common.home'), icon: House },
    { name: 'history', label: t('common.history'), icon: ReceiptIndianRupee },
  ];
  return <RoleTabs tabs={tabs} />;
}

export function DriverTabs(): ReactNode {
  const { t } = useTranslation();
  const tabs = [
    { name: 'index', label: t('common.home'), icon: House },
    { name: 'jobs', label: t('common.tabs.jobs'), icon: CalendarDays },
    { name: 'history', label: t('common.history'), icon: ReceiptIndianRupee },
  ];
  return <RoleTabs tabs={tabs} />;
}

export function VerifierTabs(): ReactNode {
  const { t } = useTranslation();
  const tabs = [
    { name: 'index', label: t('common.tabs.rates'), icon: IndianRupee },
    { name: 'drivers', label: t('common.tabs.drivers'), icon: BadgeCheck },
    { name: 'reports', label: t('common.tabs.reports'), icon: Flag },
    { name: 'deletions', label: t('common.tabs.deletions'), icon: UserX },
  ];
  return <RoleTabs tabs={tabs} />;
}
