import type { Page } from '@playwright/test';
import type { ImperativeRouter } from 'expo-router';

import { buildDemoRecords } from '@/dev/demo/demoRecords';

import { E2E_TODAY, expect, openApp } from './fixtures';
import { closeSheet } from './pageActions';

export interface DemoScreen {
  name: string;
  path: string;
  /** The accessible name, in Portuguese, of the button that opens each sheet, by sheet name. */
  sheets?: Record<string, string | RegExp>;
}

export const TAB_SCREENS: readonly DemoScreen[] = [
  {
    name: 'portfolio',
    path: '/',
    sheets: { selector: 'Trocar de carteira', 'add-ticker': 'Adicionar ativo' },
  },
  { name: 'trades', path: '/trades' },
  {
    name: 'tax-months',
    path: '/tax',
    sheets: { 'earlier-months': 'Marcar meses anteriores', exemption: /Vendas em janeiro/ },
  },
  {
    name: 'performance',
    path: '/performance',
    sheets: { metric: 'Fator de lucro', range: 'Escolher período' },
  },
  { name: 'settings', path: '/settings', sheets: { language: 'Idioma', delete: 'Excluir conta' } },
];

export const DETAIL_SCREENS: readonly DemoScreen[] = [
  { name: 'position', path: '/position/PETR4', sheets: { 'asset-class': 'Classe do ativo' } },
  { name: 'tax-month', path: '/tax-month/2026-12', sheets: { figure: 'Base de cálculo' } },
  { name: 'tax-month-paid', path: '/tax-month/2026-08', sheets: { undo: 'Desfazer pagamento' } },
  { name: 'tax-month-trades', path: '/tax-month-trades/2026-12' },
  { name: 'annual-report', path: '/annual-report/2026' },
  { name: 'portfolios', path: '/portfolios' },
  { name: 'import', path: '/import', sheets: { guide: 'Onde encontro' } },
];

/** The screens that show amounts even when they are hidden. */
export const FORM_SCREENS: readonly DemoScreen[] = [
  {
    name: 'trade-form',
    path: '/trade-form?ticker=PETR4&side=sell&quantity=100&unitPrice=3920',
    sheets: { date: /^Data,/ },
  },
  {
    name: 'darf',
    path: '/darf/2026-11',
    sheets: { 'mark-paid': 'Marcar como pago', taxpayer: 'Editar nome e CPF' },
  },
  { name: 'simulator', path: '/simulator/PETR4' },
  { name: 'corporate-action', path: '/corporate-action?ticker=PETR4' },
  { name: 'income', path: '/income?ticker=PETR4' },
  { name: 'starting-point', path: '/starting-point' },
];

export const SCREEN_GROUPS = { tabs: TAB_SCREENS, details: DETAIL_SCREENS, forms: FORM_SCREENS };

const RENDER_DURATION_MS = 600;

export async function openDemoAccount(page: Page) {
  await openApp(page, '/', buildDemoRecords(E2E_TODAY));
}

/** Uses the router that dev/index.tsx exposes, which is seconds faster than a page load. */
async function navigateToPath(page: Page, path: string) {
  await page.evaluate((href) => {
    const router: ImperativeRouter = Reflect.get(window, 'router');
    if (router.canDismiss()) router.replace(href);
    else router.navigate(href);
  }, path);
  await page.waitForTimeout(RENDER_DURATION_MS);
}

type Visitor = (name: string) => Promise<void>;

/** Opens each of `screens`, and each of its sheets when `onSheet` is given. */
export async function visitScreens(
  page: Page,
  screens: readonly DemoScreen[],
  onScreen: Visitor,
  onSheet?: Visitor,
) {
  for (const { name, path, sheets = {} } of screens) {
    await navigateToPath(page, path);
    await onScreen(name);
    if (!onSheet) continue;

    for (const [sheetName, buttonName] of Object.entries(sheets)) {
      const button = page.getByRole('button', { name: buttonName });
      await button
        .or(page.getByRole('radio', { name: buttonName }))
        .first()
        .click();
      const sheet = page.getByRole('dialog').last();
      await expect(sheet.getByRole('button', { name: 'Fechar' })).toBeVisible();
      await onSheet(`${name}-${sheetName}`);
      await closeSheet(page);
    }
  }
}
