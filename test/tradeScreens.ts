import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createRecordSet } from '@/lib/domain/recordSet';

import { TEST_CREDENTIALS } from './renderApp';
import type { TestServices } from './testServices';

export async function pressControl(role: 'button' | 'radio', name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await userEvent.paste(await screen.findByLabelText(label), text);
  }
}

export async function selectDate(fieldName: RegExp, text: string) {
  await pressControl('button', fieldName);
  fireEvent.changeText(await screen.findByLabelText('Digite a data'), text);
}

export async function getServerRecords({ api }: TestServices) {
  const { records } = await api.pull(await api.login(TEST_CREDENTIALS), null);
  return createRecordSet(records);
}
