import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/renderComponent';

import { DateField } from './DateField';

function openCalendar() {
  const onChange = jest.fn();
  renderComponent(
    <DateField
      label="Data"
      value="2027-01-08"
      today="2027-01-10"
      maxDate="2027-01-10"
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Data, 08/01/2027' }));
  return onChange;
}

it('selects yesterday', () => {
  const onChange = openCalendar();

  fireEvent.press(screen.getByRole('button', { name: 'Ontem' }));

  expect(onChange).toHaveBeenCalledWith('2027-01-09');
});

it('selects a day of the previous year', () => {
  const onChange = openCalendar();

  fireEvent.press(screen.getByRole('button', { name: 'Ano anterior' }));
  fireEvent.press(screen.getByRole('radio', { name: '15/01/2026' }));

  expect(onChange).toHaveBeenCalledWith('2026-01-15');
});

it('selects a typed date', () => {
  const onChange = openCalendar();

  fireEvent.changeText(screen.getByLabelText('Digite a data'), '05032019');

  expect(onChange).toHaveBeenCalledWith('2019-03-05');
});

it.each([
  ['31022026', 'Informe uma data válida, como 29/01/2027.'],
  ['11012027', 'Escolha uma data até 10/01/2027.'],
])('refuses the typed date %s', (text, expectedMessage) => {
  const onChange = openCalendar();

  fireEvent.changeText(screen.getByLabelText('Digite a data'), text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(onChange).not.toHaveBeenCalled();
});

it('disables the days after maxDate', () => {
  openCalendar();

  expect(screen.getByRole('radio', { name: '11/01/2027' })).toBeDisabled();
});
