import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/renderComponent';

import { TextField } from './TextField';

it('hides a password until the eye is pressed', () => {
  renderComponent(<TextField label="Senha" isPassword value="secret" onChange={jest.fn()} />);
  expect(screen.getByLabelText('Senha')).toHaveProp('secureTextEntry', true);

  fireEvent.press(screen.getByRole('button', { name: 'Mostrar senha' }));

  expect(screen.getByLabelText('Senha')).toHaveProp('secureTextEntry', false);
});
