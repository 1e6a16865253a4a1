import { TAXPAYER_ID, type RecordDraft, type RecordSet, type Taxpayer } from '../records';

type TaxpayerFields = Omit<Taxpayer, 'recordType' | 'id' | 'updatedAt' | 'deleted'>;

/** Keeps the stored fields that `changes` does not name. */
export function buildTaxpayerDraft(
  records: RecordSet,
  changes: Partial<TaxpayerFields>,
): RecordDraft<'taxpayer'> {
  return {
    recordType: 'taxpayer',
    id: TAXPAYER_ID,
    deleted: false,
    name: null,
    cpf: null,
    phone: null,
    countsDayTradeSales: false,
    openingLosses: { swing: 0, dayTrade: 0, realEstateFund: 0 },
    ...records.taxpayer[0],
    ...changes,
  };
}
