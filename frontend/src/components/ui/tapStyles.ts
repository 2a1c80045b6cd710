import { StyleSheet } from 'react-native';
import { sizes } from '@/theme';

export const tapStyles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
