import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestEnvironment } from '../../../test/createTestEnvironment';
import { pressButtons, renderApp, scanQrCode, waitPastDoubleTap } from '../../../test/renderApp';
import { getSharedInvitationText } from '../../features/pairing/sharedText';

const HEADING = /Kite. invited you/;

let environment, creator, joiner, link;

beforeEach(async () => {
  environment = createTestEnvironment();
  creator = await environment.createDevice();
  joiner = await environment.createDevice({ nickname: 'Wren' });
  await creator.services.pairing.createInvitation('Kite', 7);
  [{ link }] = await creator.services.pairing.listInvitations();
});

const openLink = (url = link) => act(async () => joiner.platform.links.open(url));

async function scanLink() {
  await pressButtons('Pair', 'Enter code');
  await scanQrCode(link);
}

async function pasteLink() {
  await pressButtons('Pair', 'Enter code');
  fireEvent.changeText(
    screen.getByLabelText('Pairing code'),
    getSharedInvitationText(link, 'Kite'),
  );
}

async function pressJoin() {
  await waitPastDoubleTap();
  await pressButtons('Join');
}

it.each([
  ['opened', () => openLink()],
  ['scanned', scanLink],
  ['pasted', pasteLink],
])('pairs with an invitation that is %s only after Join', async (_name, presentLink) => {
  await renderApp(joiner);
  await presentLink();
  await screen.findByText(HEADING);
  await act(() => environment.waitUntilIdle());
  expect(environment.relay.state.pairings).toEqual([]);

  await pressJoin();

  expect(await screen.findByText(/Paired with .Kite/)).toBeOnTheScreen();
});

it('joins without a name if the user chooses that', async () => {
  await renderApp(joiner);
  await openLink();

  fireEvent.press(await screen.findByRole('radio', { name: /Without name/ }));
  await pressJoin();

  await screen.findByText(/Paired with/);
  expect(await joiner.services.contacts.listContacts()).toMatchObject([{ isAlias: true }]);
});

it('shows the link that started the app', async () => {
  joiner.platform.links.launchUrl = link;

  await renderApp(joiner);

  expect(await screen.findByText(HEADING)).toBeOnTheScreen();
});

it('keeps the link through First launch', async () => {
  const newDevice = await environment.createDevice({ hasIdentity: false });
  newDevice.platform.links.launchUrl = link;
  await renderApp(newDevice);

  await pressButtons('Get started');

  expect(await screen.findByText(HEADING)).toBeOnTheScreen();
});

it('requires confirmation for the link of a pairing code', async () => {
  const { qrPayload } = await creator.services.pairing.createCode('Kite');
  await renderApp(joiner);
  await openLink(qrPayload);
  await screen.findByText(/You’re invited/);

  await pressJoin();

  expect(await screen.findByText(/Paired with .Kite/)).toBeOnTheScreen();
});

it('reports that a link is incomplete', async () => {
  await renderApp(joiner);

  await openLink(link.slice(0, -10));

  expect(await screen.findByText(/That link is incomplete/)).toBeOnTheScreen();
});

it('reports that an invitation was revoked', async () => {
  const [{ lookupId }] = await creator.services.pairing.listInvitations();
  await creator.services.pairing.cancelCode(lookupId);
  await renderApp(joiner);
  await openLink();

  await pressJoin();

  expect(await screen.findByText(/has expired or was revoked/)).toBeOnTheScreen();
});
