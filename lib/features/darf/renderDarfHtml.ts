import { createElement, renderDocument, type HtmlElement } from '@/lib/features/sharing/html';

import { FORM_LANGUAGE, type DarfForm, type FormField } from './darfForm';

function createFieldBox(className: string, { label, value }: FormField): HtmlElement {
  return createElement(
    'div',
    className,
    createElement('p', 'label', label),
    createElement('p', 'value', value),
  );
}

export function renderDarfHtml(form: DarfForm): string {
  const leftColumn = createElement(
    'div',
    'column',
    createElement(
      'div',
      'box heading',
      createElement('h1', '', form.title),
      createElement('p', '', form.documentName),
    ),
    createFieldBox('box', form.taxpayer),
    createElement(
      'div',
      'box tall',
      createElement('p', '', form.subject),
      createElement('p', 'strong', form.validity),
    ),
  );
  const rightColumn = createElement(
    'div',
    'column',
    ...form.fields.map((field) => createFieldBox('box inline', field)),
    createElement('div', 'box tall', createElement('p', 'label', form.authenticationLabel)),
  );
  const body = createElement(
    'div',
    '',
    createElement('div', 'darf', leftColumn, rightColumn),
    createElement('p', 'label footer', form.footer),
  );
  return renderDocument(form.title, FORM_LANGUAGE, body);
}
