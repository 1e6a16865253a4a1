import { act, screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/renderComponent';

import { ListScreen } from './ListScreen';
import { Text } from './Text';

jest.useFakeTimers();

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 20, width: 390, height: 20 } } };

function TickerList({ tickers }) {
  return <ListScreen data={tickers} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function getLayoutHandler(ticker) {
  let element = screen.getByText(ticker);
  while (!element.props.onLayout) element = element.parent;
  return element.props.onLayout;
}

it('ignores a layout event that arrives after its row is removed', () => {
  renderComponent(<TickerList tickers={['PETR4', 'VALE3']} />);
  act(() => jest.runOnlyPendingTimers());
  const onLayout = getLayoutHandler('VALE3');

  screen.rerender(<TickerList tickers={['PETR4']} />);

  expect(() => onLayout(LAYOUT_EVENT)).not.toThrow();
});
