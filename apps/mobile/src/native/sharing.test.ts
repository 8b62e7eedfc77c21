import '../../test/native/mocks/nativeModules';
import Share from 'react-native-share';
import { sharing } from './sharing';

it('offers viewer apps for a document', async () => {
  await sharing.openFile({ path: '/cache/a.pdf', mime: 'application/pdf', fileName: 'Notes.pdf' });

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'file:///cache/a.pdf', showAppsToView: true }),
  );
});
