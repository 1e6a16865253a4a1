import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/lib/components/Chip';
import { TextField, type TextFieldProps } from '@/lib/components/fields/TextField';
import { useFormInput } from '@/lib/components/fields/useFormField';
import { FullBleed } from '@/lib/components/Screen';
import { normalizeTicker } from '@/lib/domain/instruments/ticker';
import { listOwnTickers, suggestTickers } from '@/lib/domain/trades/tickerSuggestions';
import { useRecords } from '@/lib/records/useRecords';
import { spacing } from '@/lib/theme/metrics';

interface TickerFieldProps extends Partial<Omit<TextFieldProps, 'value' | 'onChange' | 'onBlur'>> {
  name: string;
  /** Offered before the bundled table. The default is the user's traded and watched tickers. */
  preferredTickers?: readonly string[];
}

/** A Formik field whose value is always normalized: upper case, no whitespace, no odd-lot `F`. */
export function TickerField({
  name,
  preferredTickers,
  ref,
  error,
  hint,
  ...fieldProps
}: TickerFieldProps): ReactElement {
  const { t } = useTranslation(['tradeForm', 'common']);
  const binding = useFormInput<string>(name, ref);
  const { trade, watch } = useRecords();
  const ownTickers = useMemo(() => listOwnTickers({ trade, watch }), [trade, watch]);
  const suggestions = suggestTickers(binding.value, preferredTickers ?? ownTickers);
  const [isOddLot, setIsOddLot] = useState(false);

  function changeText(text: string): void {
    const ticker = normalizeTicker(text);
    setIsOddLot(text.toUpperCase().includes(`${ticker}F`));
    binding.onChange(ticker);
  }

  return (
    <View>
      <TextField
        label={t('common:terms.ticker')}
        placeholder={t('ticker.placeholder')}
        autoCapitalize="characters"
        autoComplete="off"
        {...fieldProps}
        {...binding}
        hint={isOddLot ? t('ticker.oddLotHint', { ticker: binding.value }) : hint}
        error={error ?? binding.error}
        onChange={changeText}
      />
      {suggestions.length > 0 && (
        <FullBleed>
          <ScrollView
            horizontal
            role="group"
            aria-label={t('ticker.suggestions')}
            keyboardShouldPersistTaps="always"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.suggestions}
          >
            {suggestions.map((ticker) => (
              <Chip key={ticker} isFilled label={ticker} onPress={() => changeText(ticker)} />
            ))}
          </ScrollView>
        </FullBleed>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
