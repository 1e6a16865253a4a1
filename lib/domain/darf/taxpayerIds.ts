import { cnpj, cpf } from 'cpf-cnpj-validator';

/** Returns the 11 digits of a typed CPF, or null when its length or check digits are wrong. */
export function parseCpf(text: string): string | null {
  return cpf.isValid(text) ? cpf.strip(text) : null;
}

/** Returns the 14 characters of a typed CNPJ, or null when its length or check digits are wrong. */
export function parseCnpj(text: string): string | null {
  return cnpj.isValid(text) ? cnpj.strip(text) : null;
}

export function formatCpf(digits: string): string {
  return cpf.format(digits);
}

export function formatCnpj(characters: string): string {
  return cnpj.format(characters);
}
