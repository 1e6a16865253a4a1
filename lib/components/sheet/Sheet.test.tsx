import { act, fireEvent, screen } from '@testing-library/react-native';

import { Text } from '@/lib/components/Text';
import { renderComponent } from '@/test/renderComponent';

import { Sheet } from './Sheet';
import { DISMISSAL_MARGIN, SHEET_CLOSE_DURATION } from './sheetQueue';

jest.useFakeTimers();

function Sheets({ openTitle, onClose = jest.fn(), onClosed }) {
  return ['Opções', 'Excluir'].map((title) => (
    <Sheet
      key={title}
      title={title}
      isOpen={title === openTitle}
      onClose={onClose}
      onClosed={onClosed}
    >
      <Text>{`Conteúdo de ${openTitle}`}</Text>
    </Sheet>
  ));
}

function finishClosing() {
  act(() => jest.advanceTimersByTime(SHEET_CLOSE_DURATION));
}

it('closes on the Android back button', () => {
  const onClose = jest.fn();
  renderComponent(<Sheets openTitle="Opções" onClose={onClose} />);

  fireEvent(screen.getByLabelText('Opções'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('keeps its last content during the exit animation', () => {
  renderComponent(<Sheets openTitle="Opções" />);

  screen.rerender(<Sheets openTitle={null} />);

  expect(screen.getByText('Conteúdo de Opções', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('calls onClosed once, for the sheet that was open', () => {
  const onClosed = jest.fn();
  renderComponent(<Sheets openTitle="Opções" />);

  screen.rerender(<Sheets openTitle={null} onClosed={onClosed} />);
  finishClosing();

  expect(onClosed).toHaveBeenCalledTimes(1);
});

it('presents the next sheet only after the previous one is dismissed', () => {
  renderComponent(<Sheets openTitle="Excluir" />);

  screen.rerender(<Sheets openTitle="Opções" />);
  expect(screen.queryByRole('heading', { name: 'Opções' })).toBeNull();
  finishClosing();

  expect(screen.getByRole('heading', { name: 'Opções' })).toBeOnTheScreen();
});

describe('when the JavaScript thread is busy throughout the exit animation', () => {
  /** Runs the timers that `closeSheet` sets in the order of their delays, with no time between. */
  function runWithOverdueTimers(closeSheet) {
    const timers = [];
    const setTimeoutSpy = jest
      .spyOn(globalThis, 'setTimeout')
      .mockImplementation((callback, delay) => void timers.push({ callback, delay }));
    closeSheet();
    setTimeoutSpy.mockRestore();
    timers.sort((first, second) => first.delay - second.delay);
    act(() => timers.forEach(({ callback }) => callback()));
  }

  it('still calls onClosed a margin after the modal unmounts', () => {
    const onClosed = jest.fn();
    renderComponent(<Sheets openTitle="Opções" />);

    runWithOverdueTimers(() => screen.rerender(<Sheets openTitle={null} onClosed={onClosed} />));
    expect(onClosed).not.toHaveBeenCalled();
    act(() => jest.advanceTimersByTime(DISMISSAL_MARGIN));

    expect(onClosed).toHaveBeenCalledTimes(1);
  });

  it('still presents the next sheet a margin after the modal unmounts', () => {
    renderComponent(<Sheets openTitle="Excluir" />);

    runWithOverdueTimers(() => screen.rerender(<Sheets openTitle="Opções" />));
    expect(screen.queryByRole('heading', { name: 'Opções' })).toBeNull();
    act(() => jest.advanceTimersByTime(DISMISSAL_MARGIN));

    expect(screen.getByRole('heading', { name: 'Opções' })).toBeOnTheScreen();
  });
});
