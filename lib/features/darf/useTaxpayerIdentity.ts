import { useRecords } from '@/lib/records/useRecords';

export interface TaxpayerIdentity {
  name: string;
  cpf: string;
  phone: string | null;
}

/** Null until the user has given both the name and the CPF. */
export function useTaxpayerIdentity(): TaxpayerIdentity | null {
  const [taxpayer] = useRecords().taxpayer;
  if (!taxpayer?.name || !taxpayer.cpf) return null;
  return { name: taxpayer.name, cpf: taxpayer.cpf, phone: taxpayer.phone };
}
