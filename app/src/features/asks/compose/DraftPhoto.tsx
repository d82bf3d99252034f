import ScanFace from 'lucide-react-native/icons/scan-face';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { useShowConfirmation } from '../../../ui/dialogs';
import { Column, Row } from '../../../ui/layout';
import { BlurCanvas } from '../../photos/BlurCanvas';
import type { EditablePhoto } from '../../photos/blurSpots';
import { OverlayButton } from '../../photos/OverlayLabel';

interface DraftPhotoProps {
  photo: EditablePhoto;
  badge: string | undefined;
  onChange: (photo: EditablePhoto) => void;
  /** Opens the blur editor. */
  onEdit: () => void;
  onRemove: () => void;
}

export function DraftPhoto({ photo, badge, onChange, onEdit, onRemove }: DraftPhotoProps) {
  const showConfirmation = useShowConfirmation();
  const photoName = badge ? `photo ${badge}` : 'photo';
  const hasSpots = photo.spots.length > 0;
  const editText = hasSpots ? 'Adjust' : 'Tap a face to blur it';

  function confirmRemoval(): void {
    showConfirmation({
      title: `Remove ${photoName}?`,
      message: "A photo taken in this app isn't saved anywhere else.",
      confirmLabel: 'Remove',
      isDestructive: true,
      onConfirm: onRemove,
    });
  }

  return (
    <Column fills>
      <BlurCanvas
        photo={photo}
        badge={badge}
        onChange={(spots) => onChange({ ...photo, spots })}
        onSpotPress={onEdit}
      />
      <OverlayButton
        icon={X}
        label={`Remove ${photoName}`}
        onPress={confirmRemoval}
        style={styles.remove}
      />
      <Row style={styles.blurButtons}>
        <OverlayButton
          icon={ScanFace}
          text={editText}
          label={`${editText}: open the blur editor for ${photoName}`}
          onPress={onEdit}
        />
        {hasSpots && (
          <OverlayButton
            icon={Undo}
            label={`Undo blur on ${photoName}`}
            onPress={() => onChange({ ...photo, spots: photo.spots.slice(0, -1) })}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  remove: { position: 'absolute', top: 2, right: 2 },
  blurButtons: {
    position: 'absolute',
    left: 2,
    right: 2,
    bottom: 2,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
