import { createEvent } from '@foyerkey/dev-mobile/testing/fixtures';
import { ALERT_TYPES } from '@foyerkey/protocol';
import fc from 'fast-check';
import { dismissBanner, showEventBanner, showPushBanner, useAlertBannerStore } from './alert-banner-store';

const REPORTERS = {
  frame: showEventBanner,
  push: ({ type, unitId, id }) => showPushBanner({ type, unitId, eventId: id }),
  mergedCatchUp: ({ type, id }) => showEventBanner(createEvent({ type, alertGroupId: id })),
};

function listQueuedIds() {
  return useAlertBannerStore.getState().queue.map(({ eventId }) => eventId);
}

it('shows each alert once, whatever the order and number of its reports', () => {
  const events = [...ALERT_TYPES, ...ALERT_TYPES].map((type) => createEvent({ type }));
  const reportArbitrary = fc.tuple(fc.constantFrom(...events), fc.constantFrom(...Object.keys(REPORTERS)));
  const property = fc.property(fc.array(reportArbitrary, { maxLength: 30, size: 'max' }), (reports) => {
    useAlertBannerStore.setState(useAlertBannerStore.getInitialState());
    const shownIds = reports.flatMap(([event, source]) => {
      REPORTERS[source](event);
      const queuedIds = listQueuedIds();
      queuedIds.forEach(dismissBanner);
      return queuedIds;
    });
    expect(shownIds).toEqual([...new Set(reports.map(([event]) => event.id))]);
  });
  fc.assert(property, { seed: 5 });
});

it('orders the queue by urgency, and keeps the newest alert of each unit and type', () => {
  const events = [
    createEvent({ type: 'unauthorised_entry' }),
    createEvent({ type: 'unauthorised_entry', unitId: 'other-unit' }),
    createEvent({ type: 'unauthorised_entry' }),
    createEvent({ type: 'door_open_timeout' }),
    createEvent({ type: 'unit_offline' }),
  ];
  events.forEach(showEventBanner);

  expect(listQueuedIds()).toEqual([2, 1, 3, 4].map((index) => events[index].id));
});

it('ignores events and pushes that are not alerts', () => {
  REPORTERS.frame(createEvent({ type: 'tag_denied' }));
  REPORTERS.push({ ...createEvent(), type: 'member_request' });

  expect(listQueuedIds()).toEqual([]);
});
