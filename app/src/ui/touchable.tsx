import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
  base: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

/** The base of every control: a role, a thumb-sized target, and pressed and disabled states. */
export function Touchable({ style, disabled, role = 'button', ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}
