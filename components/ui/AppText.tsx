import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { typography } from '@/theme/tokens';
import { useInk, type InkProps } from './useInk';

interface Props extends TextProps, InkProps {
  variant?: keyof typeof typography;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  tone,
  centered,
  style,
  ...rest
}: Props): ReactElement {
  const ink = useInk({ color, tone });
  return (
    <Text style={[styles[variant], centered && styles.centered, { color: ink }, style]} {...rest} />
  );
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
