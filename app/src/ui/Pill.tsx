import { Icon, type IconSource } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { createStyles, radii, type ColorName } from './theme';

export interface PillProps {
  text: string;
  icon?: IconSource;
  color?: ColorName;
}

/** A short status, such as the time left. */
export function Pill({ text, icon, color }: PillProps) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.pill}>
      {icon && <Icon source={icon} size={14} color={color} />}
      <Text variant="label" color={color} maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.line,
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
  text: { fontSize: 13, fontVariant: ['tabular-nums'] },
}));
