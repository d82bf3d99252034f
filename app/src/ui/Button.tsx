import { ActivityIndicator } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { layoutStyles } from './layout';
import { Text } from './Text';
import { createStyles, spacing, useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const textColors = {
  primary: 'onAccent',
  secondary: 'text',
  plain: 'accent',
  danger: 'danger',
} as const;

interface ButtonProps extends TouchableProps {
  variant?: keyof typeof textColors;
  icon?: IconSource;
  isBusy?: boolean;
  isCompact?: boolean;
}

export function Button({
  variant = 'primary',
  icon,
  isBusy,
  isCompact,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const color = textColors[variant];
  return (
    <Touchable
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, !isCompact && styles.large, styles[variant], style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon source={icon} size={18} color={color} />}
      <Text
        variant={isCompact ? 'label' : 'strong'}
        color={color}
        isCentered
        style={layoutStyles.shrink}
      >
        {props.label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    // A pill at one line of text. A larger radius would cut into a label that wraps.
    borderRadius: 30,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  large: { minHeight: 52 },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1.5, borderColor: colors.line, backgroundColor: colors.card },
  danger: { borderWidth: 1.5, borderColor: colors.danger },
  plain: {},
}));
