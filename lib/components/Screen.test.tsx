import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/renderComponent';

import { Header } from './Header';
import { Screen } from './Screen';
import { Text } from './Text';

it.each([
  ['hides', 40, 0],
  ['shows', 200, 1],
])('%s the header summary at scroll offset %d', (_verb, y, expectedCount) => {
  renderComponent(
    <Screen header={<Header summary={{ title: 'PETR4' }} />}>
      <Text>Histórico</Text>
    </Screen>,
  );

  fireEvent.scroll(screen.getByText('Histórico'), { nativeEvent: { contentOffset: { y } } });

  expect(screen.queryAllByText('PETR4')).toHaveLength(expectedCount);
});
