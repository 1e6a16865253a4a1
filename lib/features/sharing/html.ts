import escapeHtml from 'escape-html';

import type { Language } from '@/lib/i18n/language';
import { printStyles } from '@/lib/theme/printStyles';

/** Only this module creates one, so text cannot reach a document unescaped. */
export interface HtmlElement {
  readonly markup: string;
}

type Tag = 'div' | 'h1' | 'h2' | 'p' | 'ul' | 'li';
type Child = HtmlElement | string | null;

function renderChildren(children: readonly Child[]): string {
  return children
    .map((child) => (typeof child === 'string' ? escapeHtml(child) : (child?.markup ?? '')))
    .join('');
}

/** String children are text. Null children are skipped. */
export function createElement(tag: Tag, className: string, ...children: Child[]): HtmlElement {
  const classAttribute = className ? ` class="${escapeHtml(className)}"` : '';
  return { markup: `<${tag}${classAttribute}>${renderChildren(children)}</${tag}>` };
}

export function renderDocument(title: string, language: Language, body: HtmlElement): string {
  return `<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${printStyles}</style>
</head>
<body>${body.markup}</body>
</html>`;
}
