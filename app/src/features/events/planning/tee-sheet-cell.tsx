import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../../../ui/touchable';

interface CellProps {
  label?: string;
  style: StyleProp<ViewStyle>;
  onPress?(): void;
  children: ReactNode;
}

/** A control when `onPress` is set, and plain content otherwise. */
export function TeeSheetCell({ label, style, onPress, children }: CellProps): ReactNode {
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Touchable aria-label={label} style={style} onPress={onPress}>
      {children}
    </Touchable>
  );
}
