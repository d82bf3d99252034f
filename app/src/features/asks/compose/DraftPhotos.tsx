import { clamp } from 'es-toolkit';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import { ActivityIndicator, useWindowDimensions } from 'react-native';
import { describeError } from '../../../api/describeError';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { ErrorText } from '../../../ui/ErrorText';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { createStyles, radii, spacing, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useOpenBlurEditor } from '../../photos/blurSession';
import type { EditablePhoto } from '../../photos/blurSpots';
import { getPhotoBadge } from '../../photos/getPhotoBadge';
import { usePhotoPicker } from '../../photos/usePhotoPicker';
import { DraftPhoto } from './DraftPhoto';

const sourceButtons = [
  { source: 'camera', label: 'Camera', icon: Camera },
  { source: 'library', label: 'Library', icon: Images },
] as const;

const emptySlotWidth = 104;

/** Fits the row to its tallest photo, within what leaves the question on the screen. */
function getRowHeight(photos: EditablePhoto[], rowWidth: number): number {
  const availableWidth = rowWidth - spacing.sm;
  const photoWidth = photos.length === 1 ? availableWidth - emptySlotWidth : availableWidth / 2;
  const photoHeights = photos.map(({ width, height }) => (photoWidth * height) / width);
  return clamp(Math.max(0, ...photoHeights), 0.62 * rowWidth, 0.93 * rowWidth);
}

interface AddPhotoButtonProps {
  label: string;
  isBusy: boolean;
  onPress: () => void;
}

function AddPhotoButton({ isBusy, ...props }: AddPhotoButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable {...props} disabled={isBusy} aria-busy={isBusy} style={styles.addButton}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <Icon source={ImagePlus} size={26} color="muted" />
      )}
      <Text variant="caption" color="muted" isCentered>
        {props.label}
      </Text>
    </Touchable>
  );
}

interface DraftPhotosProps {
  photos: EditablePhoto[];
  error: string | null;
  /** Takes a function of the current photos, which can change while a picker or the editor is open. */
  onChange: (buildPhotos: (photos: EditablePhoto[]) => EditablePhoto[]) => void;
}

/** Photo A and the optional photo B. */
export function DraftPhotos({ photos, error, onChange }: DraftPhotosProps) {
  const styles = useStyles();
  const rowWidth = useWindowDimensions().width - 2 * spacing.md;
  const openBlurEditor = useOpenBlurEditor();
  const picker = usePhotoPicker({
    showsOwnError: true,
    onPicked: (photo) => onChange((currentPhotos) => [...currentPhotos, photo].slice(0, 2)),
  });
  const addButtonProps = { isBusy: picker.isPicking, onPress: picker.showSourceMenu };

  function replacePhoto(changedPhoto: EditablePhoto): void {
    onChange((currentPhotos) =>
      currentPhotos.map((photo) => (photo.id === changedPhoto.id ? changedPhoto : photo)),
    );
  }

  return (
    <Column gap="xs">
      <Row gap="sm" style={[styles.row, { minHeight: getRowHeight(photos, rowWidth) }]}>
        {photos.map((photo, index) => (
          <DraftPhoto
            key={photo.id}
            photo={photo}
            badge={getPhotoBadge(index, photos.length)}
            onChange={replacePhoto}
            onEdit={() =>
              openBlurEditor({ photos, confirmLabel: 'Done', onChange: replacePhoto }, index)
            }
            onRemove={() =>
              onChange((currentPhotos) => currentPhotos.filter(({ id }) => id !== photo.id))
            }
          />
        ))}
        {photos.length === 0 && (
          <Column fills style={styles.slot}>
            <AddPhotoButton label="Add a photo" {...addButtonProps} />
            <Column style={styles.sourceButtons}>
              <ButtonRow>
                {sourceButtons.map(({ source, ...button }) => (
                  <Button
                    key={source}
                    {...button}
                    variant="secondary"
                    disabled={picker.isPicking}
                    onPress={() => picker.pickFromSource(source)}
                  />
                ))}
              </ButtonRow>
            </Column>
          </Column>
        )}
        {photos.length === 1 && (
          <Column style={[styles.slot, styles.narrowSlot]}>
            <AddPhotoButton label="Add photo B" {...addButtonProps} />
          </Column>
        )}
      </Row>
      <ErrorText message={picker.error ? describeError(picker.error) : error} />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  row: { alignItems: 'stretch' },
  slot: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
    borderRadius: radii.photo,
  },
  narrowSlot: { width: emptySlotWidth },
  addButton: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  sourceButtons: { padding: spacing.md, paddingTop: 0 },
}));
