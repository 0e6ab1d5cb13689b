import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { ButtonRow } from './button-row';
import { formatDayInSentence } from './format-phrases';
import type { MemberProps } from './member-props';
import { RemoveMemberButton } from './remove-member-button';
import { StatusLine } from './status-line';
import { TransferAdminButton } from './transfer-admin-button';

export function MemberDetails({ member, unit }: MemberProps): ReactNode {
  return (
    <View style={styles.details}>
      <StatusLine icon={Mail} text={member.email} />
      <StatusLine icon={CalendarCheck} text={`Joined ${formatDayInSentence(member.decidedAt ?? member.requestedAt)}`} />
      <ButtonRow style={styles.buttons}>
        <TransferAdminButton member={member} unit={unit} />
        <RemoveMemberButton member={member} unit={unit} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.small, padding: SPACING.medium, paddingTop: SPACING.tiny },
  buttons: { marginTop: SPACING.small },
});
