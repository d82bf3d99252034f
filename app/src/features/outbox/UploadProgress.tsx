import { useAtomValue } from 'jotai';
import { View } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStyles, radii } from '../../ui/theme';
import { uploadProgressAtom } from './useOutbox';

export function UploadProgress({ askId }: { askId: string }) {
  const styles = useStyles();
  const percent = Math.round(100 * (useAtomValue(uploadProgressAtom)[askId] ?? 0));
  return (
    <Row
      accessible
      gap="sm"
      role="progressbar"
      aria-label="Photo upload"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Text variant="label" style={styles.percent}>
        {percent}%
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flex: 1, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.line },
  bar: { height: 8, borderRadius: radii.pill, backgroundColor: colors.accent },
  percent: { minWidth: 40, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
