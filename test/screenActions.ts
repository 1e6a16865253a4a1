import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

type AccessibleName = string | RegExp;

async function pressControl(role: 'button' | 'radio' | 'switch' | 'tab', name: AccessibleName) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: AccessibleName) {
  return pressControl('button', name);
}

export function selectOption(name: AccessibleName) {
  return pressControl('radio', name);
}

export function toggleSwitch(name: AccessibleName) {
  return pressControl('switch', name);
}

export function openTab(name: AccessibleName) {
  return pressControl('tab', name);
}

/** Replaces the field's text, and resolves after the form's asynchronous validation. */
export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Unlike `fillField`, also focuses and blurs each field. */
export async function pasteIntoFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await userEvent.paste(await screen.findByLabelText(label), text);
  }
}

/** `date` is `DD/MM/YYYY`. Resolves after the date picker has closed. */
export async function selectDate(fieldName: AccessibleName, date: string) {
  await pressButton(fieldName);
  await fillField('Digite a data', date);
  await waitFor(() => expect(screen.queryByLabelText('Digite a data')).toBeNull());
}

export function findHeading(name: AccessibleName) {
  return screen.findByRole('heading', { name });
}

export function expectRowValue(name: AccessibleName, expectedValue: string) {
  expect(within(screen.getByRole('button', { name })).getByText(expectedValue)).toBeVisible();
}

/** A closed sheet stays mounted until its exit timer fires, which must happen inside `act`. */
export async function waitForSheetToClose() {
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0));
}
