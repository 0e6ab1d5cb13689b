import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text';
import { Card } from '../../components/card';
import { formatVerificationCode } from '../../format';

interface VerificationCodeCardProps {
  code: string;
}

export function VerificationCodeCard({ code }: VerificationCodeCardProps): ReactNode {
  return (
    <Card>
      <AppText variant="label" color="textSecondary" isCentered>
        Verification code
      </AppText>
      <AppText testID="verification-code" variant="display" color="primary" isCentered selectable style={styles.code}>
        {formatVerificationCode(code)}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        Show it to the administrator in person, so they know this request is yours.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2, fontVariant: ['tabular-nums'] },
});
