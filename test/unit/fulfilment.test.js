import {EMPTY_FULFILMENT, validateFulfilment} from '~domain/fulfilment';

const DELIVERY = {
  ...EMPTY_FULFILMENT,
  fulfilment: 'delivery',
  address: '4 Mill Lane',
  postcode: 'LS11 5AB',
  contactPhone: '07700 900123',
};

describe('validateFulfilment', () => {
  it('asks for a branch for collection', () => {
    expect(validateFulfilment(EMPTY_FULFILMENT).errors).toEqual({
      storeId: 'Choose a branch to collect from',
    });
  });

  it('sends no address with a collection', () => {
    const form = {...DELIVERY, fulfilment: 'collection', storeId: '1'};

    expect(validateFulfilment(form).fields).toEqual({
      fulfilment: 'collection',
      storeId: '1',
      poRef: '',
      notes: '',
    });
  });

  it.each(['ls115ab', ' LS11  5AB ', 'Ls11 5aB'])(
    'normalises the postcode "%s"',
    postcode => {
      const {fields} = validateFulfilment({...DELIVERY, postcode});

      expect(fields.deliveryAddress.postcode).toBe('LS11 5AB');
    },
  );

  it.each(['+44 (0)7700 900123', '(0113) 496-0000', '07700900123'])(
    'accepts the phone number "%s"',
    contactPhone => {
      expect(
        validateFulfilment({...DELIVERY, contactPhone}).errors,
      ).toBeUndefined();
    },
  );

  it.each([
    ['address', '  '],
    ['postcode', 'LS11'],
    ['contactPhone', '900123'],
    ['poRef', 'J'.repeat(41)],
  ])('reports an invalid %s', (name, value) => {
    const {errors} = validateFulfilment({...DELIVERY, [name]: value});

    expect(Object.keys(errors)).toEqual([name]);
  });
});
