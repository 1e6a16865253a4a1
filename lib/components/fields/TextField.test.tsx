import { fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { durations } from '@/lib/theme/metrics';
import { renderComponent } from '@/test/renderComponent';

import { TextField } from './TextField';

jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

it('hides a password until the reveal button is pressed', () => {
  renderComponent(<TextField label="Senha" isPassword value="secret" onChange={jest.fn()} />);
  expect(screen.getByLabelText('Senha')).toHaveProp('secureTextEntry', true);

  fireEvent.press(screen.getByRole('button', { name: 'Mostrar senha' }));

  expect(screen.getByLabelText('Senha')).toHaveProp('secureTextEntry', false);
});

it('leaves autoFocus to the native input on iOS', () => {
  renderComponent(<TextField label="Nome" autoFocus value="" onChange={jest.fn()} />);

  expect(screen.getByLabelText('Nome')).toHaveProp('autoFocus', true);
});

it('focuses after the enter animation of a sheet on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const inputRef = createRef();
  renderComponent(
    <TextField label="Nome" autoFocus ref={inputRef} value="" onChange={jest.fn()} />,
  );
  expect(screen.getByLabelText('Nome')).toHaveProp('autoFocus', false);

  jest.advanceTimersByTime(durations.sheetEnter);

  expect(inputRef.current.focus).toHaveBeenCalledTimes(1);
});
