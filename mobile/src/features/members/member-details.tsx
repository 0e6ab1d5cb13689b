import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../components/button-row';
import { StatusLine } from '../../components/status-line';
import { formatDayInSentence } from '../../format';
import { SPACING } from '../../theme';
import type { MemberProps } from './member-props';
import { RemoveMemberButton } from './remove-member-button';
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
