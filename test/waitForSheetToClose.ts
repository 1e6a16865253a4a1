import { screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';

/** A closed sheet stays mounted until its exit timer fires, which must happen inside `act`. */
export async function waitForSheetToClose() {
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0));
}
