import {
  ENROL_SAVE_WINDOW_MS,
  ENROL_TIMEOUT_MS,
  MAX_TAG_COUNT,
  MINUTE_MS,
  SECOND_MS,
  type Tag,
} from '@foyerkey/protocol';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Unplug from 'lucide-react-native/icons/unplug';
import { formatCount } from '../../../format';
import type { EnrolmentFailure } from './enrolment-step';

interface FailureDescription {
  icon: LucideIcon;
  title: string;
  message: string;
}

const TIMEOUT_TEXT = formatCount(ENROL_TIMEOUT_MS / SECOND_MS, 'second');
const SAVE_WINDOW_TEXT = formatCount(ENROL_SAVE_WINDOW_MS / MINUTE_MS, 'minute');

const DESCRIPTIONS: Record<EnrolmentFailure, FailureDescription> = {
  expired: {
    icon: TimerOff,
    title: 'Time ran out.',
    message: `No tag was read in ${TIMEOUT_TEXT}. Hold it flat against the reader.`,
  },
  save_window_expired: {
    icon: TimerOff,
    title: 'Read the tag again.',
    message: `A tag must be saved within ${SAVE_WINDOW_TEXT} of being read. What you typed is kept.`,
  },
  tag_already_added: { icon: CopyCheck, title: 'Tag already added.', message: "It's already in this door's list." },
  tag_uid_random: {
    icon: CreditCard,
    title: "Phones and bank cards won't work.",
    message: 'This one changes its number at every tap, so the door would never recognise it. Use a key fob or tag.',
  },
  tag_uid_unsupported: {
    icon: Ban,
    title: "This kind of tag isn't supported.",
    message: "Its number has a length that the door can't use. Try a MIFARE tag.",
  },
  tag_limit_reached: {
    icon: Ban,
    title: 'No room for another tag.',
    message: `A unit holds up to ${formatCount(MAX_TAG_COUNT, 'tag')}. Remove one that is no longer used first.`,
  },
  unit_offline: {
    icon: Unplug,
    title: 'Unit offline.',
    message: "It must be online to read a new tag. Check the unit's power and connection.",
  },
  unit_error: {
    icon: CircleAlert,
    title: "The unit couldn't read the tag.",
    message: 'Hold one tag at a time, and keep it still at the reader.',
  },
  enrolment_active: {
    icon: Hourglass,
    title: 'Another tag is being added.',
    message: `The reader is already waiting for a tag, perhaps from another phone. It will be free within ${TIMEOUT_TEXT}.`,
  },
  cancelled: { icon: Ban, title: 'Adding was cancelled.', message: 'The reader is no longer waiting for a tag.' },
  forbidden: { icon: Ban, title: 'No permission.', message: 'Only the administrator can add tags.' },
  not_started: {
    icon: CircleAlert,
    title: "Couldn't start the reader.",
    message: "The request didn't get through, and nothing was added.",
  },
};

/** `matchingTags` are the listed tags that have the masked UID that was read. A single match identifies the tag. */
export function describeFailure(failure: EnrolmentFailure, matchingTags: Tag[]): FailureDescription {
  const [tag, otherTag] = matchingTags;
  if (failure !== 'tag_already_added' || !tag || otherTag) return DESCRIPTIONS[failure];
  const holderText = tag.holderName ? `, held by ${tag.holderName}` : '';
  return { ...DESCRIPTIONS[failure], message: `It's listed as ${tag.label}${holderText}.` };
}
