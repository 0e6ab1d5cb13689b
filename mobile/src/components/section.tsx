import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from './card';
import { SectionHeading } from './section-heading';

interface SectionProps {
  title: string;
  children: ReactNode;
}

/** A titled group of rows on a scrolling screen. */
export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <View>
      <SectionHeading title={title} />
      <RowGroup>{children}</RowGroup>
    </View>
  );
}
