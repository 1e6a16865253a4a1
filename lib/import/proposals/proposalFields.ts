import * as v from 'valibot';

import { isValidTicker } from '@/lib/domain/instruments/ticker';
import * as field from '@/lib/domain/recordFields';

import type { ProposalDraft, ProposalEdit, ProposalField } from './types';

const FIELD_VALIDATORS: Record<ProposalField, (value: unknown) => boolean> = {
  date: (value) => v.is(field.date, value),
  ticker: (value) => typeof value === 'string' && isValidTicker(value),
  ratioFrom: (value) => v.is(field.quantity, value),
  ratioTo: (value) => v.is(field.quantity, value),
  unitAmount: (value) => v.is(field.decimal, value),
  costPercent: (value) => v.is(field.decimal, value),
  amount: (value) => v.is(field.amount, value) && value > 0,
};

export function isValidField(name: ProposalField, value: unknown): boolean {
  return FIELD_VALIDATORS[name](value);
}

export function listMissingFields(
  draft: ProposalDraft,
  fields: readonly ProposalField[],
): ProposalField[] {
  const values: Partial<Record<ProposalField, unknown>> = draft;
  return fields.filter((name) => !isValidField(name, values[name]));
}

/** Returns `draft` with the edited values of `fields`. Edits of other fields are ignored. */
export function applyEdit<Draft extends ProposalDraft>(
  draft: Draft,
  edit: ProposalEdit,
  fields: readonly ProposalField[],
): Draft {
  const editedEntries = fields
    .filter((name) => edit[name] !== undefined)
    .map((name) => [name, edit[name]]);
  return { ...draft, ...Object.fromEntries(editedEntries) };
}
