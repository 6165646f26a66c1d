import {screen, within} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {buildProduct} from '../support/fixtures';
import {
  advanceTime,
  enterText,
  listRequests,
  press,
  renderApp,
  server,
} from '../support/renderApp';

const SETTLE_MS = 1000;

const CUT_OFFER = {
  total: '72.00',
  lines: [
    {
      product: buildProduct({unit: 'metre', price: '4.0000'}),
      qty: 18,
      unitLengthM: 1,
      isOneLength: true,
    },
  ],
};

const getResult = () => within(screen.getByLabelText('Result'));

const openTool = async name => {
  const app = await renderApp();
  await press(new RegExp(`^${name}`));
  return app;
};

const enterRun = async (currentA, lengthM) => {
  await openTool('Voltage drop');
  await enterText('Design current', currentA);
  await enterText('Run length', lengthM);
};

const sizeShower = async () => {
  const app = await openTool('Cable sizing');
  await enterText('Load', '9.5');
  await enterText('Run length', '18');
  await press('Use a B50');
  await advanceTime(SETTLE_MS);
  await advanceTime(SETTLE_MS);
  return app;
};

describe('voltage drop', () => {
  it('announces an overload before a passing drop', async () => {
    await enterRun('32', '5');
    await advanceTime(SETTLE_MS);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Rated 27 A, overloaded, 1.25%, 2.88 V, Drop passes',
    );
  });

  it('fails a 3.13% drop after one tap on the lighting limit', async () => {
    await enterRun('10', '40');
    await press('Lighting 3%', 'radio');

    expect(getResult().getByText('Fail')).toBeOnTheScreen();
  });

  it('says when no size passes', async () => {
    await enterRun('32', '2000');
    await press('Suggest size');

    expect(
      screen.getByText('No size in table meets this run'),
    ).toBeOnTheScreen();
  });

  it('opens Cable sizing with the same run', async () => {
    await enterRun('32', '100');
    await press(/^Size the full circuit/);

    expect(getResult().getByText('16 mm²')).toBeOnTheScreen();
  });
});

describe('cable sizing', () => {
  beforeEach(() => server.onGet('/cables').reply(200, {items: [CUT_OFFER]}));

  it('asks for the calculated cable', async () => {
    await sizeShower();

    expect(listRequests('get', '/cables')[0].params).toEqual({
      cableType: 'twin_and_earth',
      sizeMm2: 10,
      conductors: 'single_phase',
      lengthM: 18,
      isRing: false,
    });
  });

  it('hides an offer as soon as the run changes', async () => {
    await sizeShower();
    await screen.findByRole('button', {name: 'Add to order'});
    await enterText('Run length', '80');

    expect(screen.queryByRole('button', {name: 'Add to order'})).toBeNull();
  });

  it('shares the result as text', async () => {
    const {device} = await sizeShower();
    await press('Share');

    expect(device.shares[0].text).toMatch(/^Cable size: 10 mm²/);
  });
});

describe('conduit fill', () => {
  it('does not attribute the 40% rule to BS 7671', async () => {
    await openTool('Conduit fill');

    expect(
      screen.getByText(/rule of thumb, not part of BS 7671/),
    ).toBeOnTheScreen();
  });

  it('restores a removed cable with its count', async () => {
    await openTool('Conduit fill');
    await press('Add a cable');
    await press(/^2\.5 mm²/, 'radio');
    await enterText('Quantity of 2.5 mm² stranded single', '6');
    await press('Remove 2.5 mm² stranded single');
    await press('Undo');

    expect(getResult().getByText('38.4%')).toBeOnTheScreen();
  });
});

describe('formulae', () => {
  it('fills in a derived field', async () => {
    await openTool('Formulae');
    await enterText('Voltage', '230');
    await enterText('Current', '10');

    expect(screen.getByLabelText('Resistance')).toHaveDisplayValue('23');
  });
});

describe('cable tables', () => {
  it('opens Voltage drop on the tapped row', async () => {
    await openTool('Cable tables');
    await press('PVC SWA', 'radio');
    await press('Three phase', 'radio');
    await press('35 mm², 125 A, 1.1 mV/A/m');
    await enterText('Design current', '100');
    await enterText('Run length', '150');

    expect(getResult().getByText('4.13%')).toBeOnTheScreen();
  });
});
