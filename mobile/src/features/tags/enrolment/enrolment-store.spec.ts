import { createErrorResponse, fakeApi } from '@foyerkey/dev-mobile/testing/fake-api';
import { createCommand, createUser, UNIT_ID } from '@foyerkey/dev-mobile/testing/fixtures';
import { ENROL_SAVE_WINDOW_MS, ENROL_TIMEOUT_MS } from '@foyerkey/protocol';
import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { endSession, startSession } from '../../../api/session-store';
import { cancelEnrolment, startEnrolment, useEnrolmentStore } from './enrolment-store';

const STORAGE_KEY = useEnrolmentStore.persist.getOptions().name;

it("leaves the unit enrolling for exactly the open sheet's command, at any latency and with lost responses", async () => {
  const actionsArbitrary = fc.array(fc.record({ isStart: fc.boolean(), delayMs: fc.nat(300) }), { maxLength: 8 });
  const networkArbitrary = fc.infiniteStream(fc.record({ latencyMs: fc.nat(500), isResponseLost: fc.boolean() }));
  await fc.assert(
    fc.asyncProperty(actionsArbitrary, networkArbitrary, async (actions, network) => {
      let activeCommandId: string | undefined;
      const withNetwork = (handleRequest) => async (request) => {
        const { latencyMs, isResponseLost } = network.next().value;
        await new Promise((resolve) => setTimeout(resolve, latencyMs));
        const response = handleRequest(request);
        if (isResponseLost) throw new Error('Network Error');
        return response;
      };
      fakeApi.setHandler(
        'createCommand',
        withNetwork(({ body }) => {
          if (activeCommandId) return createErrorResponse('enrolment_active');
          activeCommandId = body.commandId;
          return { command: createCommand({ id: activeCommandId }) };
        }),
      );
      fakeApi.setHandler(
        'cancelEnrolment',
        withNetwork(({ params }) => {
          if (params.commandId === activeCommandId) activeCommandId = undefined;
        }),
      );
      useEnrolmentStore.setState(useEnrolmentStore.getInitialState());

      for (const { isStart, delayMs } of actions) {
        if (isStart) startEnrolment(UNIT_ID);
        else cancelEnrolment();
        await jest.advanceTimersByTimeAsync(delayMs);
      }
      await jest.advanceTimersByTimeAsync(ENROL_TIMEOUT_MS);
      expect(activeCommandId).toBe(useEnrolmentStore.getState().enrolment?.commandId);
    }),
    { seed: 13, numRuns: 100 },
  );
});

it.each([
  [ENROL_SAVE_WINDOW_MS, true],
  [ENROL_SAVE_WINDOW_MS + ENROL_TIMEOUT_MS, false],
])('restores an enrolment that is %d ms old: %s', async (ageMs, isRestored) => {
  const enrolment = { unitId: UNIT_ID, startedAtMs: Date.now() - ageMs };
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ state: { enrolment }, version: 0 }));
  await useEnrolmentStore.persist.rehydrate();
  expect(useEnrolmentStore.getState().enrolment).toEqual(isRestored ? enrolment : null);
});

it('erases the stored draft at the end of the session', async () => {
  startSession({ sessionToken: 'token', user: createUser() });
  startEnrolment(UNIT_ID, { draft: { label: 'Blue fob', holder: null } });
  expect(await AsyncStorage.getItem(STORAGE_KEY)).toContain('Blue fob');
  endSession('signed_out');
  expect(await AsyncStorage.getItem(STORAGE_KEY)).not.toContain('Blue fob');
});
