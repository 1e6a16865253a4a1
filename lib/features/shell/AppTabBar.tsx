import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar, type TabBarItem } from '@/lib/components/TabBar';
import type { TaxSummary } from '@/lib/domain/tax/types';
import { useCalculation } from '@/lib/records/useCalculation';
import { useHasSyncProblem } from '@/lib/sync/useSyncStatus';

function getTaxDot({ overdueAmount, amountToPay }: TaxSummary): TabBarItem['dot'] {
  if (overdueAmount > 0) return 'loss';
  return amountToPay > 0 ? 'due' : undefined;
}

export function AppTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { taxSummary } = useCalculation();
  const hasSyncProblem = useHasSyncProblem();

  const items: TabBarItem[] = [
    { key: 'index', label: t('tabs.portfolio'), icon: 'pie-chart' },
    { key: 'trades', label: t('tabs.trades'), icon: 'repeat' },
    { key: 'tax', label: t('tabs.tax'), icon: 'file-text', dot: getTaxDot(taxSummary) },
    { key: 'performance', label: t('tabs.performance'), icon: 'trending-up' },
    {
      key: 'settings',
      label: t('tabs.settings'),
      icon: 'settings',
      dot: hasSyncProblem ? 'loss' : undefined,
    },
  ];

  function selectTab(routeName: string): void {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    // The active screen listens to `tabPress` to scroll to the top.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <TabBar items={items} activeKey={state.routes[state.index]?.name ?? ''} onSelect={selectTab} />
  );
}
