import type { OwnMembership } from '@foyerkey/protocol';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { RowGroup } from '../../components/card';
import { Dialog } from '../../components/dialog';
import { Icon } from '../../components/icon';
import { ListRow } from '../../components/list-row';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme';
import { isApproved, ROLE_NAMES } from './memberships';
import type { MembershipProps } from './unit-scope';
import { selectUnit } from './unit-store';
import { useMe } from './use-me';

function describeMembership({ status, role, unit }: OwnMembership): ComponentProps<typeof ListRow> {
  const title = unit.label;
  if (status === 'pending') return { title, icon: Hourglass, tone: 'textSecondary', subtitle: 'Waiting for approval' };
  if (status === 'rejected') return { title, icon: Ban, tone: 'error', subtitle: 'Rejected' };
  return { title, icon: DoorClosed, subtitle: `${unit.online ? 'Online' : 'Offline'} · ${ROLE_NAMES[role]}` };
}

interface UnitListDialogProps extends MembershipProps {
  onDismiss: () => void;
}

function UnitListDialog({ membership: current, onDismiss }: UnitListDialogProps): ReactNode {
  const memberships = useMe().data?.memberships.filter(({ status }) => status !== 'removed');

  function showMembership(membership: OwnMembership): void {
    onDismiss();
    // A request opens on top of the tabs, so that the door that the user can open stays selected.
    if (isApproved(current) && !isApproved(membership)) router.push(`/request/${membership.unitId}`);
    else selectUnit(membership.unitId);
  }

  function linkAnotherUnit(): void {
    onDismiss();
    router.push('/link-another');
  }

  return (
    <Dialog title="Your units" onDismiss={onDismiss}>
      <RowGroup>
        {memberships?.map((membership) => (
          <ListRow
            key={membership.id}
            {...describeMembership(membership)}
            trailing={
              membership.id === current.id && (
                <View role="img" aria-label="Selected">
                  <Icon icon={Check} color="primary" />
                </View>
              )
            }
            onPress={() => showMembership(membership)}
          />
        ))}
      </RowGroup>
      <Button label="Link another unit" icon={Plus} variant="outlined" onPress={linkAnotherUnit} />
      <Button label="Close" variant="text" tone="textSecondary" onPress={onDismiss} />
    </Dialog>
  );
}

interface UnitSelectorProps extends MembershipProps {
  /** A line below the unit's name. */
  children?: ReactNode;
  action?: ReactNode;
}

/** A screen header: the unit's name, which opens the list of the user's units. */
export function UnitSelector({ membership, children, action }: UnitSelectorProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        <TouchableRipple
          role="button"
          aria-label={`${membership.unit.label}, change unit`}
          borderless
          onPress={() => setIsOpen(true)}
          style={styles.selector}
        >
          <View style={styles.name}>
            <AppText variant="title" numberOfLines={2}>
              {membership.unit.label}
            </AppText>
            <Icon icon={ChevronDown} size={22} />
          </View>
        </TouchableRipple>
        {action}
      </View>
      {children && <View style={styles.details}>{children}</View>}
      {isOpen && <UnitListDialog membership={membership} onDismiss={() => setIsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.small, paddingTop: SPACING.small + SPACING.tiny },
  titleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  selector: { flexShrink: 1, borderRadius: RADIUS.control },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.small,
  },
  details: { paddingHorizontal: SPACING.small, marginTop: -SPACING.tiny, pointerEvents: 'none' },
});
