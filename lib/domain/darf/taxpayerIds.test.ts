import { formatCnpj, formatCpf, parseCnpj, parseCpf } from './taxpayerIds';

it('parses a CPF with punctuation and spaces', () => {
  expect(parseCpf(' 111.444.777-35 ')).toBe('11144477735');
});

it.each(['111.444.777-36', '111.111.111-11', '1114447773', ''])('rejects the CPF "%s"', (text) => {
  expect(parseCpf(text)).toBeNull();
});

it('parses an alphanumeric CNPJ in lower case', () => {
  expect(parseCnpj('12.abc.345/01de-35')).toBe('12ABC34501DE35');
});

it('rejects a CNPJ with wrong check digits', () => {
  expect(parseCnpj('11.222.333/0001-82')).toBeNull();
});

it('formats a CPF', () => {
  expect(formatCpf('11144477735')).toBe('111.444.777-35');
});

it('formats a CNPJ', () => {
  expect(formatCnpj('11222333000181')).toBe('11.222.333/0001-81');
});
