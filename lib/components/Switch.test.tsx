import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/renderComponent';

import { Switch } from './Switch';

it('toggles when its row is pressed', () => {
  const onChange = jest.fn();
  renderComponent(<Switch label="Ocultar valores" icon="eye" value onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Ocultar valores', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});
