import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/lib/components/ListRow';
import { Segments } from '@/lib/components/Segments';
import { OptionSheet } from '@/lib/components/sheet/OptionSheet';
import { Switch } from '@/lib/components/Switch';
import { RemindersSwitch } from '@/lib/features/reminders/RemindersSwitch';
import { useSettings, useUpdateSettings } from '@/lib/store/useSettings';

import { SettingsGroup } from './SettingsGroup';

const APPEARANCES = [
  { value: 'system', icon: 'smartphone' },
  { value: 'light', icon: 'sun' },
  { value: 'dark', icon: 'moon' },
] as const;
const LANGUAGES = ['system', 'pt-BR', 'en'] as const;

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  const appearanceOptions = APPEARANCES.map((option) => ({
    ...option,
    label: t(`preferences.appearances.${option.value}`),
  }));
  const languageOptions = LANGUAGES.map((value) => ({
    value,
    label: t(`preferences.languages.${value}`),
    hint: value === 'system' ? t('preferences.systemLanguageHint') : undefined,
  }));

  return (
    <>
      <SettingsGroup title={t('preferences.title')}>
        <ListRow
          title={t('preferences.appearance')}
          isTrailingWide
          trailing={
            <Segments
              isCompact
              label={t('preferences.appearance')}
              options={appearanceOptions}
              value={settings.appearance}
              onChange={(appearance) => updateSettings({ appearance })}
            />
          }
        />
        <ListRow
          icon="globe"
          title={t('preferences.language')}
          value={t(`preferences.languages.${settings.language}`)}
          onPress={() => setIsLanguageSheetOpen(true)}
        />
        <Switch
          icon="eye-off"
          label={t('common:amounts.hide')}
          value={settings.hideAmounts}
          onChange={(hideAmounts) => updateSettings({ hideAmounts })}
        />
        <RemindersSwitch />
      </SettingsGroup>
      <OptionSheet
        isOpen={isLanguageSheetOpen}
        onClose={() => setIsLanguageSheetOpen(false)}
        title={t('preferences.language')}
        options={languageOptions}
        value={settings.language}
        onSelect={(language) => updateSettings({ language })}
      />
    </>
  );
}
