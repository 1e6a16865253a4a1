import { buildInstrument } from '@/test/builders';

import { loadCompanyResolver } from './companies';

it('gives a listed ticker its CNPJ', async () => {
  const getCompany = await loadCompanyResolver([]);

  expect(getCompany('PETR4').cnpj).toBe('33000167000101');
});

it("gives an option its root's company", async () => {
  const getCompany = await loadCompanyResolver([]);

  expect(getCompany('PETRA300').cnpj).toBe('33000167000101');
});

it('has no company for an unlisted fund, even with a known root', async () => {
  const getCompany = await loadCompanyResolver([]);

  expect(getCompany('PETR11')).toEqual({ companyName: null, cnpj: null });
});

it('combines a typed CNPJ with the bundled name', async () => {
  const instrument = buildInstrument({ id: 'A1AP34', cnpj: '11222333000181' });

  const getCompany = await loadCompanyResolver([instrument]);

  expect(getCompany('A1AP34')).toEqual({ companyName: 'ADVANCE AUTO', cnpj: '11222333000181' });
});
