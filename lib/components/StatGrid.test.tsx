import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderComponent } from '@/test/renderComponent';

import { StatCell, StatGrid } from './StatGrid';

const TWO_LINE_HEIGHT = 36;

function renderGridWithWrappedLabel(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  renderComponent(
    <StatGrid>
      <StatCell label="Fator de recuperação" value="7,52" />
      <StatCell label="Payoff" value="1,73" />
    </StatGrid>,
  );
  fireEvent(screen.getByText('Fator de recuperação'), 'layout', {
    nativeEvent: { layout: { width: 120, height: TWO_LINE_HEIGHT } },
  });
}

function getSecondLabel() {
  return screen.getAllByTestId('stat-label')[1];
}

describe('StatGrid', () => {
  it('gives a label the height of its wrapped neighbour', () => {
    renderGridWithWrappedLabel(1);

    expect(getSecondLabel()).toHaveStyle({ minHeight: TWO_LINE_HEIGHT });
  });

  it('sizes each label separately at a large font scale, which uses one column', () => {
    renderGridWithWrappedLabel(2);

    expect(getSecondLabel()).toHaveStyle({ minHeight: 0 });
  });
});
