import type { DoorEvent } from '@foyerkey/protocol';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/app-text';
import { IconCircle } from '../../components/icon';
import { SPACING } from '../../theme';
import { describeEvent } from '../history/describe-event';
import { listEventFacts } from '../history/list-event-facts';

interface AlertHeadlineProps {
  event: DoorEvent;
  unitLabel: string;
}

/** What happened, where and when. */
export function AlertHeadline({ event, unitLabel }: AlertHeadlineProps): ReactNode {
  const { icon, title, sentence } = describeEvent(event);
  const facts = new Map(listEventFacts(event, unitLabel).map(({ name, value }) => [name, value]));
  return (
    <View style={styles.headline}>
      <IconCircle icon={icon} tone="error" size={64} />
      <AppText role="heading" aria-level={2} variant="title" color="error" isCentered>
        {title}
      </AppText>
      <View style={styles.facts}>
        <AppText variant="strong" color="error" isCentered>
          {unitLabel}
        </AppText>
        <AppText color="error" isCentered>
          {facts.get('When')}
        </AppText>
      </View>
      <AppText color="textSecondary" isCentered>
        {sentence} {facts.get('Note')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: SPACING.small, paddingBottom: SPACING.small },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.small,
    maxWidth: '100%',
  },
});
