import { useAtomValue } from 'jotai';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '../../navigation/navigation';
import type { RouteParams } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/layout';
import { spacing } from '../../ui/theme';
import { BlurCanvas } from './BlurCanvas';
import { BlurControls } from './BlurControls';
import { blurSessionAtom, type BlurSession } from './blurSession';
import type { BlurSpot, EditablePhoto } from './blurSpots';
import { getPhotoBadge } from './getPhotoBadge';
import { useBlurPreview } from './useBlurPreview';

interface BlurEditorProps {
  session: BlurSession;
  initialPhoto: EditablePhoto;
  badge: string | undefined;
}

function BlurEditor({ session, initialPhoto, badge }: BlurEditorProps) {
  const { goBack, openScreen } = useNavigation();
  const [photo, setPhoto] = useState(initialPhoto);
  const [selectedIndex, setSelectedIndex] = useState(photo.spots.length - 1);
  const { uri } = useBlurPreview(photo);

  function changeSpots(spots: BlurSpot[], changedIndex: number): void {
    const changedPhoto = { ...photo, spots };
    setPhoto(changedPhoto);
    setSelectedIndex(changedIndex);
    session.onChange?.(changedPhoto);
  }

  function confirmPhoto(): void {
    goBack();
    session.onConfirm?.(photo);
  }

  const editorProps = { photo, selectedIndex, onChange: changeSpots };
  return (
    <Screen
      title="Blur faces"
      actions={
        <IconButton
          icon={Maximize}
          label="Open photo"
          onPress={() => uri && openScreen({ name: 'photoViewer', uris: [uri], initialIndex: 0 })}
        />
      }
      footer={<Button label={session.confirmLabel} onPress={confirmPhoto} />}
    >
      <Column fills gap="sm" style={styles.body}>
        <BlurCanvas {...editorProps} allowsDragging badge={badge} onSpotPress={setSelectedIndex} />
        <BlurControls {...editorProps} onSelect={setSelectedIndex} />
      </Column>
    </Screen>
  );
}

export function BlurEditorScreen({ photoIndex }: RouteParams['blurEditor']) {
  const session = useAtomValue(blurSessionAtom);
  const photo = session?.photos[photoIndex];
  if (!photo) throw new Error(`blurSessionAtom has no photo at index ${photoIndex}.`);
  const badge = getPhotoBadge(photoIndex, session.photos.length);
  return <BlurEditor key={photo.id} session={session} initialPhoto={photo} badge={badge} />;
}

const styles = StyleSheet.create({ body: { paddingHorizontal: spacing.md } });
