const STATUSES = {
  submitted: {label: 'Submitted', tone: 'info'},
  accepted: {label: 'Accepted', tone: 'info'},
  picking: {label: 'Picking', tone: 'warning'},
  ready: {label: 'Ready', tone: 'success'},
  dispatched: {label: 'Dispatched', tone: 'success'},
  completed: {label: 'Completed', tone: 'neutral'},
  cancelled: {label: 'Cancelled', tone: 'error'},
};

const STATUS_SEQUENCES = {
  collection: ['submitted', 'accepted', 'picking', 'ready', 'completed'],
  delivery: ['submitted', 'accepted', 'picking', 'dispatched', 'completed'],
};

export const ORDER_STATUSES = Object.keys(STATUSES);

/** Returns a Badge's `label` and `tone`, also for a status that is new to the app. */
export const describeOrderStatus = status =>
  STATUSES[status] ?? {label: 'In progress', tone: 'neutral'};

export const isOpenOrder = ({status}) =>
  !['completed', 'cancelled'].includes(status);

export const describeFulfilment = ({fulfilment, storeName}) =>
  fulfilment === 'collection'
    ? `Collect from ${storeName}`
    : 'Delivery to site';

/**
 * Returns the recorded steps of `order`, then those still to come, which have
 * no `occurredAt`. A status that the back office skipped is not invented.
 */
export const buildTimeline = order => {
  const sequence = STATUS_SEQUENCES[order.fulfilment];
  const remainingSteps = isOpenOrder(order)
    ? sequence
        .filter(
          status =>
            ORDER_STATUSES.indexOf(status) >
            ORDER_STATUSES.indexOf(order.status),
        )
        .map(status => ({status}))
    : [];
  return [...order.timeline, ...remainingSteps].map(step => ({
    ...step,
    label:
      step.status === 'ready' && order.fulfilment === 'collection'
        ? 'Ready to collect'
        : describeOrderStatus(step.status).label,
  }));
};
