import type { ReactNode } from 'react';
import { Icon, type IconSource } from './Icon';
import { Column, layoutStyles } from './layout';
import { Text } from './Text';
import { createStyles, radii, spacing, type ColorName } from './theme';
import { useHasLargeText } from './useHasLargeText';

interface NoticeProps {
  icon: IconSource;
  title: string;
  detail?: string | null;
  color?: ColorName;
  /** A control at the right, or below under large text. */
  children?: ReactNode;
}

/** A standing message about the state of what the screen shows. */
export function Notice({ icon, title, detail, color = 'accent', children }: NoticeProps) {
  const styles = useStyles();
  const isStacked = useHasLargeText();
  return (
    <Column gap={isStacked ? 'xs' : 'md'} style={[styles.notice, !isStacked && layoutStyles.row]}>
      {!isStacked && <Icon source={icon} size={22} color={color} />}
      <Column fills={!isStacked}>
        <Text variant="strong">{title}</Text>
        {Boolean(detail) && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
