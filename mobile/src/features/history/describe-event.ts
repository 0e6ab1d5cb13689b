import type { DoorEvent, EventType } from '@foyerkey/protocol';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Nfc from 'lucide-react-native/icons/nfc';
import Siren from 'lucide-react-native/icons/siren';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TagPlus from 'lucide-react-native/icons/tag-plus';
import TagX from 'lucide-react-native/icons/tag-x';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { Tone } from '../../theme';

interface EventDescription {
  icon: LucideIcon;
  tone: Tone;
  /** The kind of event. */
  title: string;
  /** What happened, naming who or which tag. */
  sentence: string;
}

export const EVENT_APPEARANCES: Record<EventType, Omit<EventDescription, 'sentence'>> = {
  remote_open: { icon: Smartphone, tone: 'success', title: 'Opened by phone' },
  tag_open: { icon: Nfc, tone: 'success', title: 'Opened by tag' },
  tag_denied: { icon: Ban, tone: 'primary', title: 'Tag denied' },
  unauthorised_entry: { icon: Siren, tone: 'error', title: 'Unauthorised entry' },
  door_open_timeout: { icon: DoorOpen, tone: 'error', title: 'Door left open' },
  unit_offline: { icon: WifiOff, tone: 'error', title: 'Unit went offline' },
  unit_online: { icon: Wifi, tone: 'textSecondary', title: 'Unit back online' },
  tag_added: { icon: TagPlus, tone: 'textSecondary', title: 'Tag added' },
  tag_removed: { icon: TagX, tone: 'textSecondary', title: 'Tag removed' },
  member_approved: { icon: UserCheck, tone: 'textSecondary', title: 'Member approved' },
  member_removed: { icon: UserMinus, tone: 'textSecondary', title: 'Member removed' },
};

/** "Ada removed Blue fob.", or "Blue fob was removed." when nobody acted. */
function formatAction(actorName: string | null, verb: string, object: string): string {
  return actorName ? `${actorName} ${verb} ${object}.` : `${object} was ${verb}.`;
}

function formatSentence({ type, actorName, subjectName, tagLabel, meta }: DoorEvent): string {
  const tag = tagLabel ?? (actorName ? 'an unknown tag' : 'An unknown tag');
  const tagWithHolder = subjectName ? `${tag} (${subjectName})` : tag;
  const member = subjectName ?? (actorName ? 'a member' : 'A member');
  switch (type) {
    case 'remote_open':
      return `${actorName ?? 'Someone'} opened the door.`;
    case 'tag_open':
      return actorName ? `${actorName} used ${tag}.` : `${tag} opened the door.`;
    case 'tag_denied':
      return `${tagLabel ? tagWithHolder : 'An unknown tag'} was refused.`;
    case 'unauthorised_entry':
      return 'The door opened with no tag or phone.';
    case 'door_open_timeout':
      return 'The door stood open for a minute.';
    case 'unit_offline':
      return 'The unit lost its connection.';
    case 'unit_online':
      return 'The unit reconnected.';
    case 'tag_added':
      return formatAction(actorName, 'added', tagWithHolder);
    case 'tag_removed':
      return formatAction(actorName, 'removed', tagWithHolder);
    case 'member_approved':
      return formatAction(actorName, 'approved', member);
    case 'member_removed':
      return meta.isSelfInitiated ? `${subjectName ?? 'A member'} left.` : formatAction(actorName, 'removed', member);
  }
}

export function describeEvent(event: DoorEvent): EventDescription {
  const appearance = EVENT_APPEARANCES[event.type];
  const hasLeft = event.type === 'member_removed' && event.meta.isSelfInitiated;
  return { ...appearance, title: hasLeft ? 'Member left' : appearance.title, sentence: formatSentence(event) };
}
