import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/renderComponent';

import { Amount } from './Amount';
import { AmountVisibilityProvider } from './AmountVisibility';

it('masks the amount when amounts are hidden', () => {
  renderComponent(
    <AmountVisibilityProvider isHidden>
      <Amount value={123456} />
    </AmountVisibilityProvider>,
  );

  expect(screen.getByText('R$ ••••')).toBeOnTheScreen();
});

it('shows the amount under an inner provider that reveals it', () => {
  renderComponent(
    <AmountVisibilityProvider isHidden>
      <AmountVisibilityProvider isHidden={false}>
        <Amount value={123456} />
      </AmountVisibilityProvider>
    </AmountVisibilityProvider>,
  );

  expect(screen.getByText('R$ 1.234,56')).toBeOnTheScreen();
});
