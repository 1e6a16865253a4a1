import type { Side } from '@/lib/domain/records';

import { createGroupLookup } from './labels';
import type { SheetMarket } from './types';

export const findSide = createGroupLookup<Side>({ buy: ['Compra', 'C'], sell: ['Venda', 'V'] });

export const findMarket = createGroupLookup<SheetMarket | 'forward' | 'fixedIncome'>({
  spot: [
    'Mercado à Vista',
    'À Vista',
    'Vista',
    'Mercado Fracionário',
    'Merc. Fracionário',
    'Fracionário',
    'Mercado de Grandes Lotes',
    'Leilão',
  ],
  option: [
    'Opção de Compra sobre Ações',
    'Opção de Venda sobre Ações',
    'Opção de Compra',
    'Opção de Venda',
  ],
  exercise: ['Exercício de Opção de Compra', 'Exercício de Opção de Venda', 'Exercício de Opções'],
  future: ['Futuro', 'Mercado Futuro'],
  forward: ['Termo de Ação', 'Termo', 'Mercado a Termo'],
  fixedIncome: ['Renda Fixa'],
});
