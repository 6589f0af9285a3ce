import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { createThemedStyles, RADIUS, SPACING, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  plain: 'sideBText',
  plainDanger: 'danger',
  danger: 'onSide',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress(): void;
  /** A screen has one `primary` button. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: Glyph;
  /** Replaces `label` for screen readers where several buttons share a label. */
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  isFlexible?: boolean;
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  flexible: { flex: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.controlBorder },
  plain: {},
  plainDanger: {},
  danger: { backgroundColor: colors.sideA },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
}));

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel,
  isBusy,
  isDisabled,
  isFlexible,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isFlexible && styles.flexible]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon glyph={icon} color={color} size={20} />
      )}
      <Text variant="bodyStrong" color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, isDisabled }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.iconButton}>
      <Icon glyph={icon} color={color} size={24} />
    </Touchable>
  );
}
