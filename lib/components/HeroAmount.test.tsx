import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/renderComponent';

import { AmountVisibilityProvider } from './AmountVisibility';
import { HeroAmount } from './HeroAmount';

it('has one accessible name for the whole amount', () => {
  renderComponent(<HeroAmount value={123456} isResult />);

  expect(screen.getByLabelText('+R$ 1.234,56')).toBeOnTheScreen();
});

it('shrinks a long amount to the available width', () => {
  renderComponent(<HeroAmount value={9999999999} />);

  fireEvent(screen.getByLabelText('R$ 99.999.999,99'), 'layout', {
    nativeEvent: { layout: { width: 272 } },
  });

  expect(screen.getByText('99.999.999')).toHaveStyle({ fontSize: 37 });
});

it('shows no digit when amounts are hidden', () => {
  renderComponent(
    <AmountVisibilityProvider isHidden>
      <HeroAmount value={123456} />
    </AmountVisibilityProvider>,
  );

  expect(screen.getByLabelText('Valor oculto')).toHaveTextContent('R$••••');
});
