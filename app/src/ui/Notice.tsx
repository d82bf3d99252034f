import type { ReactNode } from 'react';
import { Icon, type IconSource } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { createStyles, radii, spacing, type ColorName } from './theme';

interface NoticeProps {
  icon: IconSource;
  title: string;
  detail?: string | null;
  color?: ColorName;
  /** A control at the right. */
  children?: ReactNode;
}

/** A standing message about the state of what the screen shows. */
export function Notice({ icon, title, detail, color = 'accent', children }: NoticeProps) {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.notice}>
      <Icon source={icon} size={22} color={color} />
      <Column fills>
        <Text variant="strong">{title}</Text>
        {Boolean(detail) && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </Column>
      {children}
    </Row>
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
