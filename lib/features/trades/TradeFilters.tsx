import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/lib/components/Chip';
import { SearchField } from '@/lib/components/fields/SearchField';
import type { Filters } from '@/lib/store/filtersSlice';
import { useFilter, useUpdateFilters } from '@/lib/store/useFilters';
import { spacing } from '@/lib/theme/metrics';

const SEARCH_DEBOUNCE_MS = 200;

export function TradeFilters(): ReactElement {
  const { t } = useTranslation(['trades', 'common']);
  const tradeTicker = useFilter('tradeTicker');
  const tradeKind = useFilter('tradeKind');
  const updateFilters = useUpdateFilters();
  // Null when the store has the latest text, so that clearing the filters also clears the field.
  const [pendingText, setPendingText] = useState<string | null>(null);

  const applyText = useMemo(
    () =>
      debounce((text: string) => {
        updateFilters({ tradeTicker: text });
        setPendingText(null);
      }, SEARCH_DEBOUNCE_MS),
    [updateFilters],
  );
  useEffect(() => () => applyText.cancel(), [applyText]);

  function changeText(text: string): void {
    setPendingText(text);
    applyText(text);
  }

  return (
    <View style={styles.filters}>
      <SearchField label={t('search')} value={pendingText ?? tradeTicker} onChange={changeText} />
      <ChipGroup<Filters['tradeKind']>
        label={t('kindFilter')}
        options={[
          { value: 'all', label: t('all') },
          { value: 'swing', label: t('common:kinds.swing') },
          { value: 'dayTrade', label: t('common:kinds.dayTrade') },
        ]}
        value={tradeKind}
        onChange={(kind) => updateFilters({ tradeKind: kind })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ filters: { gap: spacing.sm } });
