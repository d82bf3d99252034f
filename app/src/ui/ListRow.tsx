import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, StyleSheet, Switch } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Column, layoutStyles, Row } from './layout';
import { Text } from './Text';
import { overlayColors, spacing, useColors, type ColorName } from './theme';
import { TouchableRow, type TouchableProps } from './Touchable';

interface RowContentProps {
  label: string;
  detail?: string;
  icon?: IconSource;
  color?: ColorName;
}

function RowContent({ label, detail, icon, color }: RowContentProps) {
  return (
    <Row gap="md" fills>
      {icon && <Icon source={icon} color={color} />}
      <Column fills>
        <Text color={color}>{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </Column>
    </Row>
  );
}

/** A row of a menu. It shows a chevron unless it acts at once. */
export function ListRow({
  label,
  detail,
  icon,
  color,
  isAction,
  ...props
}: RowContentProps & TouchableProps & { isAction?: boolean }) {
  return (
    <TouchableRow style={styles.row} {...props}>
      <RowContent label={label} detail={detail} icon={icon} color={color} />
      {!isAction && <Icon source={ChevronRight} size={18} color="muted" />}
    </TouchableRow>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, disabled, onChange, ...content }: SwitchRowProps) {
  const colors = useColors();
  return (
    <Row gap="sm" style={styles.switchRow}>
      {/* The switch alone is too small a target. Screen readers get only the switch as a control. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={[styles.row, layoutStyles.fill]}
      >
        <RowContent {...content} />
      </Pressable>
      <Switch
        // Unlike `View`, `Switch` does not translate `aria-label` for the phone.
        accessibilityLabel={content.label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        thumbColor={overlayColors.text}
        trackColor={{ false: colors.muted, true: colors.accent }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  switchRow: { paddingRight: spacing.xs },
});
