import type { DoorEvent, EventDetail, EventType } from '@foyerkey/protocol';
import Eye from 'lucide-react-native/icons/eye';
import Layers from 'lucide-react-native/icons/layers';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from '../../components/card';
import { ListRow } from '../../components/list-row';
import { useAnnouncement } from '../../components/use-announcement';
import { formatCount, formatDayAndTime } from '../../format';
import { DOOR_STATE_APPEARANCES } from '../door/door-status';
import { useUnitState } from '../door/use-unit-state';
import type { MembershipProps } from '../units/unit-scope';

const ADVICE: Partial<Record<EventType, string>> = {
  unauthorised_entry: 'It may have been a key. If you suspect a break-in, stay away and call the police.',
  door_open_timeout: 'Make sure that nothing is holding it open.',
  unit_offline: "Check the unit's power and its internet connection.",
};

const CONNECTION_TEXTS = {
  online: 'The unit is online.',
  offline: 'The unit is offline.',
  unknown: "This phone can't reach Foyerkey right now.",
};

function AcknowledgementRow({ type, acknowledgedAt, acknowledgedByName }: DoorEvent): ReactNode {
  const title = `${acknowledgedByName} checked the door`;
  useAnnouncement(acknowledgedAt ? title : undefined);
  return (
    <View aria-live="polite">
      {acknowledgedAt ? (
        <ListRow icon={ShieldCheck} tone="success" title={title} subtitle={formatDayAndTime(acknowledgedAt)} />
      ) : (
        <ListRow icon={Eye} title="Nobody has checked yet" subtitle={ADVICE[type]} />
      )}
    </View>
  );
}

interface AlertStatusRowsProps extends MembershipProps {
  detail: EventDetail;
}

/** Who has checked the door, its state now, and how many alerts were merged. */
export function AlertStatusRows({ detail: { event, mergedCount }, membership }: AlertStatusRowsProps): ReactNode {
  const { connection, doorState } = useUnitState(membership.unit);
  const { icon, label } = DOOR_STATE_APPEARANCES[doorState];
  return (
    <RowGroup>
      <AcknowledgementRow {...event} />
      <ListRow
        icon={icon}
        tone={doorState === 'open' ? 'error' : 'textSecondary'}
        title={doorState === 'unknown' ? label : `${label} now`}
        subtitle={CONNECTION_TEXTS[connection]}
      />
      {mergedCount > 1 && (
        <ListRow
          icon={Layers}
          tone="textSecondary"
          title={`${formatCount(mergedCount, 'alert')} merged into one`}
          subtitle="They came in within 30 seconds. History lists each of them."
        />
      )}
    </RowGroup>
  );
}
