import { getBrokerName, resolveBroker } from './brokers';

describe('a known broker', () => {
  it.each([
    ['XP INVESTIMENTOS CCTVM S/A.', 'xp'],
    ['CLEAR CORRETORA - GRUPO XP', 'clear'],
    ['308 - CLEAR CORRETORA - GRUPO XP', 'clear'],
    ['Rico Investimentos - Grupo XP', 'rico'],
    ['INTER DISTRIBUIDORA DE TITULOS E VALORES MOBILIARIOS LTDA', 'inter'],
    ['NU INVEST CORRETORA DE VALORES S.A.', 'nubank'],
    ['NuInvest Corretora de Valores', 'nubank'],
    ['Easynvest', 'nubank'],
    ['BANCO BTG PACTUAL S/A', 'btg'],
    ['Ágora CTVM S/A', 'agora'],
    ['\ufffdGORA CTVM S/A', 'agora'],
    ['BB BANCO DE INVESTIMENTO S/A', 'bb'],
    ['BANCO DO BRASIL S.A.', 'bb'],
    ['ITAU CV S/A', 'itau'],
  ])('is found by the name %s', (printedName, expectedId) => {
    expect(resolveBroker(printedName)?.id).toBe(expectedId);
  });

  it('is found by its CNPJ before its name', () => {
    const broker = resolveBroker('XP INVESTIMENTOS', '02.332.886/0011-78');

    expect(broker).toEqual({ id: 'clear', name: 'Clear' });
  });

  it('does not match a name that only starts with the same letters', () => {
    expect(resolveBroker('INTERVALE DTVM LTDA')?.id).toBe('intervale');
  });

  it('has a display name', () => {
    expect(getBrokerName('btg')).toBe('BTG Pactual');
  });
});

describe('an unknown broker', () => {
  it.each([
    'Serra Azul Corretora de Câmbio, Títulos e Valores Mobiliários S.A.',
    'SERRA AZUL CCTVM S/A',
    'SERRA AZUL C.V. LTDA.',
    'CORRETORA DE T\ufffdTULOS SERRA AZUL LTDA',
  ])('has the same id when printed as %s', (printedName) => {
    expect(resolveBroker(printedName)?.id).toBe('serra-azul');
  });

  it('has an id of at most 64 characters', () => {
    expect(resolveBroker('x'.repeat(200))?.id).toHaveLength(64);
  });

  it('is identified by its CNPJ when it has no name', () => {
    expect(resolveBroker('', '11.222.333/0001-81')?.id).toBe('cnpj-11222333000181');
  });

  it('is null with neither name nor CNPJ', () => {
    expect(resolveBroker(' - ')).toBeNull();
  });

  it('is displayed by its id', () => {
    expect(getBrokerName('serra-azul')).toBe('SERRA AZUL');
  });
});
