import { act, fireEvent, screen } from '@testing-library/react-native';

import { durations } from '@/lib/theme/metrics';
import { renderComponent } from '@/test/renderComponent';

import { Button } from './Button';
import { useToast } from './OverlayProvider';

jest.useFakeTimers();

function SaveButton() {
  const { showToast } = useToast();
  return <Button label="Salvar" onPress={() => showToast('Operação salva')} />;
}

beforeEach(() => {
  renderComponent(<SaveButton />);
  fireEvent.press(screen.getByRole('button', { name: 'Salvar' }));
});

it('shows a toast', () => {
  expect(screen.getByText('Operação salva')).toBeOnTheScreen();
});

it('removes the toast after its duration', () => {
  act(() => jest.advanceTimersByTime(durations.toastVisible));

  expect(screen.queryByText('Operação salva')).toBeNull();
});
