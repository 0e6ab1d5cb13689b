import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import darkMark from '../../assets/mark-dark.png';
import lightMark from '../../assets/mark-light.png';
import { useTheme } from '../theme';

export function BrandMark(): ReactNode {
  return <Image aria-hidden source={useTheme().paper.dark ? darkMark : lightMark} style={styles.mark} />;
}

const styles = StyleSheet.create({
  mark: { width: 80, height: 80 },
});
