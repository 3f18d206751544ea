import { screen } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import { createNetworkError, createRefusal } from '../../../test/fakeRelay/FakeHttpApi';
import { renderApp, TOKENS } from '../../../test/support/renderApp';

const renderSignIn = (routes?, options?) => renderApp({ isSignedIn: false, routes, ...options });
const findComputersHeading = () => screen.findByRole('heading', { name: 'Computers' });

async function signIn({ fillField, pressControl }, email = 'dev@example.test') {
  await fillField('E-mail', email);
  await fillField('Password', 'correct horse');
  await pressControl('Sign in');
}

test('signing in leads to Computers', async () => {
  await signIn(await renderSignIn({ 'POST /auth/login': () => TOKENS }));
  expect(await findComputersHeading()).toBeVisible();
});

test('an address with spaces and full-width characters is cleaned', async () => {
  const app = await renderSignIn({ 'POST /auth/login': () => TOKENS });
  await signIn(app, ' dev＠example。test ');
  await findComputersHeading();
  expect(app.api.getBodies('POST /auth/login')).toMatchObject([{ email: 'dev@example.test' }]);
});

test('a malformed address is reported without a request', async () => {
  const app = await renderSignIn();
  await signIn(app, 'dev');
  expect(await screen.findByText('Enter an address like name@example.com.')).toBeVisible();
  expect(app.api.getBodies('POST /auth/login')).toEqual([]);
});

test.each([
  [createRefusal(401, 'invalid_credentials', 'Wrong password.'), 'Wrong password.'],
  [createNetworkError('ECONNABORTED'), /took too long/],
  [createNetworkError(), /Can't reach the server/],
])('a failed sign-in shows its cause and keeps the fields (%#)', async (error, expectedText) => {
  await signIn(await renderSignIn({ 'POST /auth/login': () => Promise.reject(error) }));
  expect(await screen.findByRole('alert', { name: expectedText })).toBeVisible();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
});

test("sign-up applies the relay's minimum password length", async () => {
  const { fillField, pressControl } = await renderSignIn();
  await pressControl('Create account');
  await fillField('Password', 'short');
  await pressControl('Create account');
  expect(await screen.findByText('Use at least 8 characters.')).toBeVisible();
});

test('a reset code and a new password sign the user in', async () => {
  const { api, fillField, pressControl } = await renderSignIn({
    'POST /auth/reset': () => null,
    'POST /auth/reset/confirm': () => TOKENS,
  });
  await fillField('E-mail', 'dev@example.test');
  await pressControl('Forgot password?');
  await pressControl('Send code');
  await fillField('Code', '123 456');
  await fillField('New password', 'a new password');
  await pressControl('Set new password');
  await findComputersHeading();
  expect(api.getBodies('POST /auth/reset/confirm')).toMatchObject([
    { email: 'dev@example.test', code: '123456', password: 'a new password' },
  ]);
});

test("Apple's credential is exchanged for a session", async () => {
  const { api, device, pressControl } = await renderSignIn({ 'POST /auth/apple': () => TOKENS });
  device.appleSignIn.credential = {
    identityToken: 'token',
    authorizationCode: 'code',
    nonce: 'nonce',
  };
  await pressControl('Sign in with Apple');
  await findComputersHeading();
  expect(api.getBodies('POST /auth/apple')).toMatchObject([device.appleSignIn.credential]);
});

test('a device without Sign in with Apple has no such button', async () => {
  await renderSignIn({}, { device: createFakeDeviceServices({ appleSignIn: null }) });
  expect(screen.queryByRole('button', { name: 'Sign in with Apple' })).toBeNull();
});

test('a revoked phone is told why it is back at Sign-in', async () => {
  const { sendMessage } = await renderApp();
  await sendMessage({ type: 'revoked', reason: 'signed_out' });
  expect(await screen.findByText(/This phone was signed out/)).toBeVisible();
});

test("the screen follows the device's language", async () => {
  const device = createFakeDeviceServices();
  device.deviceInfo.languageTag = 'zh-Hans-CN';
  await renderSignIn({}, { device });
  expect(screen.getByRole('button', { name: '登录' })).toBeVisible();
});
