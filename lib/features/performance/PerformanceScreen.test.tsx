import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as performanceModule from '@/lib/domain/performance/performance';
import { buildClosedTrades } from '@/test/closedTrades';
import { renderApp } from '@/test/renderApp';
import { selectDate, selectOption } from '@/test/screenActions';

const MIXED_RESULTS = [100_00, -50_00, 200_00, -100_00];
const CHART_WIDTH = 342;

function renderPerformance(results: number[], startDate?: string) {
  return renderApp({ path: '/performance', records: buildClosedTrades(results, startDate) });
}

function getMetric(label: string) {
  return screen.getByRole('button', { name: label });
}

function expectMetric(label: string, ...texts: string[]) {
  for (const text of texts) expect(within(getMetric(label)).getByText(text)).toBeOnTheScreen();
}

// `fireGestureHandler` always ends the gesture, so it cannot show a touch that is still active.
function touchChart(x: number) {
  fireEvent(screen.getByRole('img', { name: /^Curva/ }), 'layout', {
    nativeEvent: { layout: { width: CHART_WIDTH } },
  });
  emitChartState(State.UNDETERMINED, State.BEGAN, x);
}

function emitChartState(oldState: State, state: State, x = 0) {
  const { handlerTag } = getByGestureTestId('chart-scrub');
  act(() => {
    DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, oldState, state, x });
  });
}

afterEach(() => jest.restoreAllMocks());

describe('metrics', () => {
  it('shows profit factor 2, payoff 2 and drawdown 100 for +100, −50, +200, −100', async () => {
    await renderPerformance(MIXED_RESULTS);

    expectMetric('Fator de lucro', '2,00');
    expectMetric('Payoff', '2,00');
    expectMetric('Drawdown máximo', 'R$ 100,00', '16/12/2026 a 17/12/2026');
  });

  it('shows every other metric of the closed trades', async () => {
    await renderPerformance(MIXED_RESULTS);

    expectMetric('Resultado líquido', '+R$ 150,00');
    expectMetric('Ganho médio', '+R$ 150,00');
    expectMetric('Perda média', '−R$ 75,00');
    expectMetric('Maior ganho', '+R$ 200,00', 'PETR4 · 16/12/2026');
    expectMetric('Maior perda', '−R$ 100,00', 'PETR4 · 17/12/2026');
    expectMetric('Ganhos seguidos', '1');
    expectMetric('Perdas seguidas', '1');
    expectMetric('Fator de recuperação', '1,50');
    expectMetric('Correlação linear', '0,74', 'Tendência de alta');
    expectMetric('R²', '0,55');
  });

  it('counts a zero result as neither a win nor a loss', async () => {
    await renderPerformance([100_00, 0, 30_00, -50_00]);

    for (const text of ['50%', '2 ganhos', '1 empate', '1 perda']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows ∞ with its reason when there are no losses', async () => {
    await renderPerformance([100_00, 50_00]);

    expectMetric('Fator de lucro', '∞', 'Sem perdas');
    expectMetric('Perda média', '—', 'Sem perdas');
  });

  it('shows a zero profit factor and no payoff when there are no wins', async () => {
    await renderPerformance([-100_00, -50_00]);

    expectMetric('Fator de lucro', '0,00', 'Sem ganhos');
    expectMetric('Payoff', '—', 'Sem ganhos');
  });

  it('shows no correlation for a flat curve', async () => {
    await renderPerformance([0, 0]);

    expectMetric('Correlação linear', '—', 'Curva plana');
    expectMetric('R²', '—', 'Curva plana');
  });

  it("explains a metric with its formula and the user's numbers", async () => {
    await renderPerformance(MIXED_RESULTS);

    fireEvent.press(getMetric('Drawdown máximo'));

    expect(await screen.findByText('topo da curva − fundo seguinte')).toBeOnTheScreen();
    expect(screen.getByText('R$ 250,00')).toBeOnTheScreen();
    expect(screen.getByText('R$ 150,00')).toBeOnTheScreen();
  });
});

describe('equity curve', () => {
  it('has a text alternative', async () => {
    await renderPerformance(MIXED_RESULTS);

    expect(
      screen.getByRole('img', { name: /4 operações, de 14\/12\/2026 a 17\/12\/2026.*150,00/ }),
    ).toBeOnTheScreen();
  });

  it('shows the running total and the trade at the touched point', async () => {
    await renderPerformance(MIXED_RESULTS);

    touchChart(275);

    expect(screen.getByLabelText('+R$ 250,00')).toBeOnTheScreen();
    expect(screen.getByText('PETR4 · 16/12/2026 · +R$ 200,00')).toBeOnTheScreen();
  });

  it('returns to the net result on release', async () => {
    await renderPerformance(MIXED_RESULTS);
    touchChart(275);

    emitChartState(State.BEGAN, State.FAILED);

    expect(screen.getByLabelText('+R$ 150,00')).toBeOnTheScreen();
  });

  it('does not recalculate the metrics while scrubbing', async () => {
    const calculatePerformance = jest.spyOn(performanceModule, 'calculatePerformance');
    await renderPerformance(MIXED_RESULTS);
    expect(calculatePerformance).toHaveBeenCalled();
    calculatePerformance.mockClear();

    touchChart(275);

    expect(calculatePerformance).not.toHaveBeenCalled();
  });
});

describe('date range', () => {
  it('keeps only the trades of the chosen preset', async () => {
    await renderPerformance(MIXED_RESULTS, '2026-12-09');

    await selectOption('1M');

    expect(screen.getByText('2 operações encerradas · 1 mês')).toBeOnTheScreen();
    expect(screen.getByLabelText('+R$ 100,00')).toBeOnTheScreen();
  });

  it('applies custom dates given in either order', async () => {
    await renderPerformance(MIXED_RESULTS);

    await selectOption('Escolher período');
    await selectDate(/^De,/, '16/12/2026');
    await selectDate(/^Até,/, '14/12/2026');
    fireEvent.press(screen.getByRole('button', { name: 'Aplicar' }));

    expect(await screen.findByText('14/12/2026 a 16/12/2026')).toBeOnTheScreen();
    expect(screen.getByLabelText('+R$ 250,00')).toBeOnTheScreen();
  });

  it('offers all trades when the range has too few', async () => {
    await renderPerformance(MIXED_RESULTS);
    await selectOption('Ano');
    expect(screen.getByText('Nenhuma operação encerrada · este ano')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Ver tudo' }));

    expect(screen.getByText('4 operações encerradas · desde o início')).toBeOnTheScreen();
  });
});

it('shows the progress instead of a report below two closed trades', async () => {
  await renderPerformance([100_00]);

  expect(screen.getByText('Ainda faltam operações')).toBeOnTheScreen();
  expect(screen.getByText('1 de 2')).toBeOnTheScreen();
  expect(screen.queryByText('Taxa de acerto')).toBeNull();
});

it('masks every amount while amounts are hidden', async () => {
  await renderApp({ records: buildClosedTrades(MIXED_RESULTS) });
  fireEvent.press(screen.getByRole('button', { name: 'Ocultar valores' }));

  fireEvent.press(screen.getByRole('tab', { name: 'Desempenho' }));

  expect(await screen.findByText('Taxa de acerto')).toBeOnTheScreen();
  expect(screen.queryByText(/R\$\s\d/)).toBeNull();
  expect(screen.queryByLabelText(/R\$\s\d/)).toBeNull();
});
