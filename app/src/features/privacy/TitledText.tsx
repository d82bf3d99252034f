import { StyleSheet } from 'react-native';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

export function TitledText({ title, detail }: { title: string; detail: string }) {
  return (
    <Column style={styles.container}>
      <Text variant="strong">{title}</Text>
      <Text variant="caption" color="muted">
        {detail}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { gap: 2, padding: spacing.xs } });
