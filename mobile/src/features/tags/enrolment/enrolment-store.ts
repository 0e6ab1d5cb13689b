import { ENROL_SAVE_WINDOW_MS, ENROL_TIMEOUT_MS, MAX_TAG_COUNT, routes } from '@foyerkey/protocol';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop, type QueryKey } from '@tanstack/react-query';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { isRefusal } from '../../../api/api-error';
import { callRoute } from '../../../api/client';
import { generateUuid } from '../../../api/generate-uuid';
import { queryClient } from '../../../api/query-client';
import { getUnitQueryKey } from '../../../api/query-keys';
import { onSessionEnd } from '../../../api/session-store';
import { EMPTY_TAG_FIELDS, type TagFields } from '../form/tag-fields';
import { listActiveTags } from '../use-tag-list';
import { type EnrolmentFailure, parseFailure } from './enrolment-step';

/** The app's side of one `enrol_tag` command. The command itself is fetched from the server. */
export interface Enrolment {
  unitId: string;
  commandId: string;
  /** In the phone's time. */
  startedAtMs: number;
  /** What the admin has typed. It outlives a failure and a restart of the app. */
  draft: TagFields;
  /** The tags saved since the sheet opened. */
  batch?: { savedCount: number; lastFields: TagFields };
  /** A refusal to start or to save, after which no command is active. */
  failure?: EnrolmentFailure;
}

interface EnrolmentState {
  enrolment: Enrolment | null;
  /** The command whose creation is in flight, and which a lookup would not find yet. */
  startingCommandId: string | null;
}

const INITIAL_STATE: EnrolmentState = { enrolment: null, startingCommandId: null };
const MAX_RESUMABLE_AGE_MS = ENROL_TIMEOUT_MS + ENROL_SAVE_WINDOW_MS;

function mergeStoredState(storedState: unknown, state: EnrolmentState): EnrolmentState {
  const enrolment = (storedState as Partial<EnrolmentState> | undefined)?.enrolment;
  const isResumable = enrolment && Date.now() - enrolment.startedAtMs < MAX_RESUMABLE_AGE_MS;
  return isResumable && !state.enrolment ? { ...state, enrolment } : state;
}

export const useEnrolmentStore = create<EnrolmentState>()(
  persist(() => INITIAL_STATE, {
    name: 'foyerkey.enrolment',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ enrolment }) => ({ enrolment }),
    merge: mergeStoredState,
    skipHydration: true,
  }),
);

/** Starts and cancellations run in order: a cancellation must find its command, and a start must find the unit free. */
let requestQueue: Promise<unknown> = Promise.resolve();

onSessionEnd(() => {
  useEnrolmentStore.setState(INITIAL_STATE);
  requestQueue = Promise.resolve();
});

function isCurrent({ commandId }: Pick<Enrolment, 'commandId'>): boolean {
  return useEnrolmentStore.getState().enrolment?.commandId === commandId;
}

export function getCommandQueryKey({ unitId, commandId }: Enrolment): QueryKey {
  return getUnitQueryKey(unitId, 'commands', commandId);
}

/** Ignored unless `commandId` is the current enrolment's, so that a late response changes no other. */
export function updateEnrolment(commandId: string, changes: Partial<Enrolment>): void {
  if (!isCurrent({ commandId })) return;
  useEnrolmentStore.setState(({ enrolment }) => ({ enrolment: enrolment && { ...enrolment, ...changes } }));
}

async function createCommand(enrolment: Enrolment): Promise<void> {
  if (!isCurrent(enrolment)) return;
  const { unitId, commandId } = enrolment;
  try {
    const body = { kind: 'enrol_tag', commandId } as const;
    const { command } = await callRoute(routes.createCommand, { params: { unitId }, body });
    queryClient.setQueryData(getCommandQueryKey(enrolment), command);
  } catch (error) {
    // After any other failure the command may exist, which the lookup settles.
    if (isRefusal(error)) updateEnrolment(commandId, { failure: parseFailure(error.code) ?? 'not_started' });
  }
  if (isCurrent(enrolment)) useEnrolmentStore.setState({ startingCommandId: null });
}

/** Closes the sheet and frees the unit. If the request fails, the command expires by itself. */
export function cancelEnrolment(): void {
  const { enrolment } = useEnrolmentStore.getState();
  useEnrolmentStore.setState(INITIAL_STATE);
  if (!enrolment || enrolment.failure) return;
  const params = { commandId: enrolment.commandId };
  requestQueue = requestQueue.then(() => callRoute(routes.cancelEnrolment, { params }).catch(noop));
}

/** Opens the sheet with a new command, in place of the current one. */
export function startEnrolment(
  unitId: string,
  { draft = EMPTY_TAG_FIELDS, batch }: Partial<Pick<Enrolment, 'draft' | 'batch'>> = {},
): void {
  cancelEnrolment();
  const enrolment: Enrolment = { unitId, commandId: generateUuid(), startedAtMs: Date.now(), draft, batch };
  if (listActiveTags(unitId).length >= MAX_TAG_COUNT) {
    // The server would refuse only at Save, after the tag was read and labelled.
    useEnrolmentStore.setState({ enrolment: { ...enrolment, failure: 'tag_limit_reached' } });
    return;
  }
  useEnrolmentStore.setState({ enrolment, startingCommandId: enrolment.commandId });
  requestQueue = requestQueue.then(() => createCommand(enrolment));
}

/** Ends an enrolment whose tag was saved with `fields`. Returns true when the sheet stays open for the next tag. */
export function finishEnrolment(enrolment: Enrolment, fields: TagFields, shouldAddNext: boolean): boolean {
  if (!isCurrent(enrolment)) return false;
  useEnrolmentStore.setState(INITIAL_STATE);
  const batch = { savedCount: (enrolment.batch?.savedCount ?? 0) + 1, lastFields: fields };
  if (shouldAddNext) startEnrolment(enrolment.unitId, { batch });
  return shouldAddNext;
}
