import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ResetCodeStep } from './ResetCodeStep';
import { ResetEmailStep } from './ResetEmailStep';

export function ResetPasswordScreen(): ReactElement {
  const params = useLocalSearchParams();
  const [email, setEmail] = useState(typeof params.email === 'string' ? params.email : '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(recipientEmail: string): void {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  if (isCodeSent) return <ResetCodeStep email={email} onBack={() => setIsCodeSent(false)} />;
  return <ResetEmailStep initialEmail={email} onCodeSent={showCodeStep} />;
}
