import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/renderComponent';

import { Button } from './Button';

it.each([
  ['calls onPress when enabled', {}, 1],
  ['ignores a press while loading', { isLoading: true }, 0],
  ['ignores a press when disabled', { isDisabled: true }, 0],
])('%s', (_name, props, expectedCallCount) => {
  const onPress = jest.fn();
  renderComponent(<Button label="Salvar" onPress={onPress} {...props} />);

  fireEvent.press(screen.getByRole('button', { name: 'Salvar' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});
