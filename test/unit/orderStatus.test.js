import {buildTimeline} from '~domain/orderStatus';
import {buildOrder} from '../support/fixtures';

const getLabels = (fulfilment, statuses) =>
  buildTimeline(
    buildOrder({
      fulfilment,
      status: statuses.at(-1),
      timeline: statuses.map(status => ({status, occurredAt: '2027-01-04'})),
    }),
  ).map(step => step.label);

describe('buildTimeline', () => {
  it('lists the steps still to come for a delivery', () => {
    expect(getLabels('delivery', ['submitted', 'accepted'])).toEqual([
      'Submitted',
      'Accepted',
      'Picking',
      'Dispatched',
      'Completed',
    ]);
  });

  it('omits a step that the back office skipped', () => {
    expect(getLabels('collection', ['submitted', 'ready'])).toEqual([
      'Submitted',
      'Ready to collect',
      'Completed',
    ]);
  });

  it('ends at a cancellation', () => {
    expect(getLabels('collection', ['submitted', 'cancelled'])).toEqual([
      'Submitted',
      'Cancelled',
    ]);
  });
});
