import { editMessage, startEdit } from '../harness/editing';
import { expect, test } from '../harness/fixtures';
import { getMaskedBubbles } from '../harness/reading';
import { captureVariants } from './variants';

test('editing', async ({ pair: { initiator, joiner } }) => {
  test.slow();
  const editedText = 'Ten minutes away, maybe less if the lights are kind.';
  await initiator.setTimer('1 hour');
  await initiator.sendUntilRead('Ten minutes away', joiner);
  await editMessage(initiator, 'Ten minutes away', editedText);
  await initiator.sendUntilRead('Table for too', joiner);
  await joiner.configure({ isOnline: false });
  await editMessage(initiator, 'Table for too', 'Table for two');

  await initiator.longPress(editedText);
  await initiator.captureScreenshot('edit-actions');
  await initiator.tap('Edit');
  await expect(initiator.getField('Edit message')).toBeVisible();
  await captureVariants(initiator, 'edit-composer');
});

test('an edit that arrives after the read', async ({ pair: { initiator, joiner } }) => {
  await joiner.configure({ isScreenReaderEnabled: true });
  await initiator.send('Meet at nine');
  await expect(getMaskedBubbles(joiner)).toBeVisible();
  await initiator.configure({ isOnline: false });
  await editMessage(initiator, 'Meet at nine', 'Meet at ten');
  await startEdit(initiator, 'Meet at ten');
  await getMaskedBubbles(joiner).click();
  await initiator.configure({ isOnline: true });
  await expect(initiator.getText('Read before your edit was confirmed')).toBeVisible();
  await initiator.captureScreenshot('edit-unconfirmed');
});

test('link sheets and keyboard suggestions', async ({ pair: { initiator } }) => {
  test.slow();
  const ordinaryLink = 'grüne-wiese.example.org/karte';
  const disguisedLink = 'https://bank.example.org@\u0435\u0445\u0430mple.com/sign-in';
  await initiator.send(`See notes.md and ${ordinaryLink}`);
  await initiator.send(disguisedLink);

  await initiator.tap(ordinaryLink);
  await initiator.captureScreenshot('link-ordinary');
  await initiator.confirm('Open this link?', 'Cancel');
  await initiator.tap(disguisedLink);
  await captureVariants(initiator, 'link-warning');
  await initiator.confirm('Open this link?', 'Cancel');

  await initiator.tap('Back', 'Settings', 'Keyboard suggestions');
  await initiator.captureScreenshot('settings-keyboard');
});
