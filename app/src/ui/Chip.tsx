import { View } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './Text';
import { createStyles, radii, spacing } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export function Chip({ isSelected, ...props }: TouchableProps & { isSelected?: boolean }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.target} {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="label" color={isSelected ? 'background' : 'text'} isCentered>
          {props.label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps<Value extends string> {
  label: string;
  options: { value: Value; label: string; spokenLabel?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice among a few options. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <Row wraps role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            accessibilityHint={option.spokenLabel}
            aria-checked={option.value === value}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  target: { maxWidth: '100%' },
  chip: {
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  group: { columnGap: spacing.xs },
}));
