import { useAtomValue } from 'jotai';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { uploadProgressAtom } from './useOutbox';

export function UploadProgress({ askId }: { askId: string }) {
  const percent = Math.round(100 * (useAtomValue(uploadProgressAtom)[askId] ?? 0));
  return (
    <Row gap="sm">
      <Column fills>
        <ProgressBar label="Photo upload" percent={percent} />
      </Column>
      <Text aria-hidden variant="label" style={styles.percent}>
        {percent}%
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  percent: { minWidth: 40, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
