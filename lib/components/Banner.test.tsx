import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '@/test/renderComponent';

import { ErrorBanner } from './Banner';

it('announces an error to the screen reader', () => {
  renderComponent(<ErrorBanner title="Sem conexão" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Sem conexão');
});
