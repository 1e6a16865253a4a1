import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderComponent } from '@/test/renderComponent';

import { LineChart } from './LineChart';

it('reports the touched point, then null on release', () => {
  const onScrub = jest.fn();
  const points = [0, 30, 20].map((y, x) => ({ x, y }));
  renderComponent(<LineChart points={points} accessibilityLabel="Resultado" onScrub={onScrub} />);
  fireEvent(screen.getByRole('img', { name: 'Resultado' }), 'layout', {
    nativeEvent: { layout: { width: 342 } },
  });

  act(() => fireGestureHandler(getByGestureTestId('chart-scrub'), [{ x: 190 }]));

  expect(onScrub.mock.calls).toEqual([[1], [null]]);
});
