import { ApiError } from '@/lib/api/apiError';
import { createFakeApi } from '@/test/fakeApi';

import { resetPassword } from './resetPassword';

const email = 'ana@example.test';

async function requestReset() {
  const api = createFakeApi();
  await api.register({ email, password: 'forgotten password' });
  await api.requestReset(email);
  const confirmation = { email, code: String(api.getResetCode(email)), password: 'new password' };
  return { api, confirmation };
}

test('a retry logs in after the first attempt used the code and lost the network', async () => {
  const { api, confirmation } = await requestReset();
  jest.spyOn(api, 'login').mockRejectedValueOnce(new ApiError('network'));
  await expect(resetPassword(api, confirmation)).rejects.toMatchObject({ code: 'network' });

  const session = await resetPassword(api, confirmation);

  expect(session.user.email).toBe(email);
});

test('a wrong code is reported as invalid, not as a wrong password', async () => {
  const { api, confirmation } = await requestReset();

  await expect(resetPassword(api, { ...confirmation, code: 'wrong' })).rejects.toMatchObject({
    code: 'invalidCode',
  });
});
