import {screen} from '@testing-library/react-native';
import {buildAccount, buildError} from '../support/fixtures';
import {
  advanceTime,
  enterText,
  listRequests,
  openAccountRow,
  press,
  server,
} from '../support/renderApp';

const CSV = 'number,date\r\nINV-1,2026-11-03\r\n';

const chooseFormat = async name => {
  await press(/^Format, /);
  await press(name, 'radio');
};

beforeEach(() => {
  server.onGet('/account').reply(200, buildAccount());
  server.onGet('/exports/invoices').reply(200, CSV, {'X-Row-Count': '1'});
  server.onGet('/statements/latest').reply(200, {
    id: '3',
    periodStart: '2026-12-01',
    periodEnd: '2026-12-31',
    opening: '0.00',
    closing: '0.00',
    pdfUrl: '/statements/3/pdf',
    transactions: [],
  });
});

describe('an export', () => {
  it('remembers its package and codes', async () => {
    await openAccountRow(/^Exports/);
    await chooseFormat(/^Sage 50/);
    await enterText('Nominal code', '5000');
    await enterText('Supplier reference', ' NORTH01 ');
    await press('Back');

    await press(/^Exports/);
    await press('Generate');

    expect(listRequests('get', '/exports/invoices')[0].params).toMatchObject({
      format: 'sage50',
      nominalCode: '5000',
      supplierReference: 'NORTH01',
    });
  });

  it('has no byte order mark in an accounting format', async () => {
    const {device} = await openAccountRow(/^Exports/);
    await chooseFormat(/^Generic accounting/);

    await press('Generate');

    expect(device.shares).toMatchObject([{content: CSV}]);
  });

  it("asks for a package's codes before it starts", async () => {
    await openAccountRow(/^Exports/);
    await chooseFormat(/^Xero/);

    await press('Generate');

    expect(screen.getByText('Enter the nominal code')).toBeOnTheScreen();
    expect(listRequests('get', '/exports/invoices')).toEqual([]);
  });

  it.each([
    ['rows are missing', CSV, {'X-Row-Count': '2'}],
    ['a portal answers', '<html>\n</html>\n', {}],
  ])('is not shared when %s', async (_cause, body, headers) => {
    server.onGet('/exports/invoices').reply(200, body, headers);
    const {device} = await openAccountRow(/^Exports/);

    await press('Generate');

    expect(await screen.findByText(/didn't arrive in full/)).toBeOnTheScreen();
    expect(device.shares).toEqual([]);
  });

  it("shows the server's refusal", async () => {
    const body = buildError('busy', 'Try again in a moment.');
    server.onGet('/exports/invoices').reply(503, JSON.stringify(body));
    await openAccountRow(/^Exports/);

    await press('Generate');

    expect(await screen.findByText(body.message)).toBeOnTheScreen();
  });

  it('is not shared after Cancel', async () => {
    const response = [200, CSV, {'X-Row-Count': '1'}];
    server
      .onGet('/exports/invoices')
      .reply(() => new Promise(resolve => setTimeout(resolve, 5000, response)));
    const {device} = await openAccountRow(/^Exports/);
    await press('Generate');

    await press('Cancel');
    await advanceTime(6000);

    expect(device.shares).toEqual([]);
  });
});

describe("the statement's PDF", () => {
  it.each([
    [503, 'application/json'],
    [200, 'text/html'],
  ])(
    'is deleted, not shared, after a %i of %s',
    async (status, contentType) => {
      const {adapters, device} = await openAccountRow(/^Statement/);
      const download = {path: 'statement.pdf', status, contentType};
      jest.spyOn(adapters.files, 'downloadFile').mockResolvedValue(download);
      const deleteFile = jest.spyOn(adapters.files, 'deleteFile');

      await press('Share PDF');

      expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
      expect(deleteFile).toHaveBeenCalledWith('statement.pdf');
      expect(device.shares).toEqual([]);
    },
  );
});
