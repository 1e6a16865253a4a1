import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/lib/components/Button';
import { TextField } from '@/lib/components/fields/TextField';
import { Sheet } from '@/lib/components/sheet/Sheet';
import { Text } from '@/lib/components/Text';

import type { PasswordPrompt } from '../types';

interface PasswordFormProps {
  prompt: PasswordPrompt;
  onCancelImport: () => void;
}

function PasswordForm({ prompt, onCancelImport }: PasswordFormProps): ReactElement {
  const { t } = useTranslation('import');
  const [password, setPassword] = useState('');
  const [submittedPassword, setSubmittedPassword] = useState<string | null>(null);

  function submitPassword(): void {
    setSubmittedPassword(password);
    if (password !== '') prompt.submitPassword(password);
  }

  function getError(): string | undefined {
    if (password !== submittedPassword || prompt.isVerifying) return undefined;
    if (password === '') return t('password.required');
    return prompt.isRetry ? t('password.wrong') : undefined;
  }

  return (
    <>
      <View>
        <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {prompt.fileName}
        </Text>
        <Text color="textSupporting">{t('password.message')}</Text>
      </View>
      <TextField
        isPassword
        autoFocus
        autoComplete="off"
        returnKeyType="go"
        submitBehavior="submit"
        label={t('password.label')}
        hint={t('password.hint')}
        error={getError()}
        value={password}
        onChange={setPassword}
        onSubmitEditing={submitPassword}
      />
      <View>
        <Button
          label={t('password.open')}
          isLoading={prompt.isVerifying}
          onPress={submitPassword}
        />
        <Button
          label={t('password.skip')}
          variant="ghost"
          onPress={() => prompt.submitPassword(null)}
        />
        <Button label={t('password.cancel')} variant="ghost" onPress={onCancelImport} />
      </View>
    </>
  );
}

interface PasswordSheetProps {
  /** The sheet is closed while this is `null`. */
  prompt: PasswordPrompt | null;
  onCancelImport: () => void;
}

export function PasswordSheet({ prompt, onCancelImport }: PasswordSheetProps): ReactElement {
  const { t } = useTranslation('import');
  return (
    <Sheet
      isOpen={prompt !== null}
      title={t('password.title')}
      onClose={() => prompt?.submitPassword(null)}
    >
      {prompt && (
        <PasswordForm key={prompt.fileName} prompt={prompt} onCancelImport={onCancelImport} />
      )}
    </Sheet>
  );
}
