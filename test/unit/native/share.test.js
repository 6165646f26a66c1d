import Share from 'react-native-share';
import {share} from '~native/share';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const STATEMENT = {
  path: '/cache/Statement June.pdf',
  mimeType: 'application/pdf',
  title: 'Statement',
};

/** As the library does, rejects a dismissal unless failOnCancel is false. */
const mockDismissal = () =>
  Share.open.mockImplementation(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: false, dismissedAction: true};
  });

beforeEach(() => Share.open.mockReset());

it('shares a file as an encoded file URL with its type', async () => {
  await share.shareFile(STATEMENT);

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/Statement%20June.pdf',
    type: 'application/pdf',
  });
});

it('shares text with its title as the mail subject', async () => {
  await share.shareText({title: 'Kitchen rewire', text: '2 x TE25-100'});

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    message: '2 x TE25-100',
    subject: 'Kitchen rewire',
  });
});

it.each([
  ['shareFile', STATEMENT],
  ['shareText', {title: 'Van stock', text: '1 x BB2-35'}],
])('resolves %s when the sheet is dismissed', async (method, content) => {
  mockDismissal();

  await expect(share[method](content)).resolves.toBeUndefined();
});

it('rejects when the sheet cannot open', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));

  await expect(share.shareFile(STATEMENT)).rejects.toThrow('not_available');
});
