import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { ScrollView } from 'react-native';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStyles, radii, spacing } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import {
  createSpot,
  describeSpot,
  moveSpot,
  resizeSpot,
  type BlurSpot,
  type EditablePhoto,
} from './blurSpots';

const resizeSteps = [
  { label: 'Make blur smaller', icon: Minus, factor: 0.8 },
  { label: 'Make blur larger', icon: Plus, factor: 1.25 },
];
/** Offsets as fractions of the photo's width and height. */
const moveSteps = [
  { label: 'Move blur left', icon: ArrowLeft, x: -0.05, y: 0 },
  { label: 'Move blur up', icon: ArrowUp, x: 0, y: -0.05 },
  { label: 'Move blur down', icon: ArrowDown, x: 0, y: 0.05 },
  { label: 'Move blur right', icon: ArrowRight, x: 0.05, y: 0 },
];

interface BlurControlsProps {
  photo: EditablePhoto;
  selectedIndex: number;
  onSelect: (index: number) => void;
  onChange: (spots: BlurSpot[], selectedIndex: number) => void;
}

/** Adds, selects, resizes, moves and removes spots by button, so a screen reader can do it all. */
export function BlurControls({ photo, selectedIndex, onSelect, onChange }: BlurControlsProps) {
  const styles = useStyles();
  const { spots, width, height } = photo;
  const selectedSpot = spots[selectedIndex];
  useAnnouncement(
    selectedSpot ? `Blur ${selectedIndex + 1}: ${describeSpot(photo, selectedSpot)}` : 'No blur',
  );

  /** The new spot starts where the face is in most outfit photos. */
  function addSpot(): void {
    onChange([...spots, createSpot(photo, { x: width / 2, y: height / 6 })], spots.length);
  }

  function updateSelectedSpot(buildSpot: (spot: BlurSpot) => BlurSpot): void {
    const updatedSpots = spots.map((spot) => (spot === selectedSpot ? buildSpot(spot) : spot));
    onChange(updatedSpots, selectedIndex);
  }

  function removeSelectedSpot(): void {
    const remainingSpots = spots.filter((spot) => spot !== selectedSpot);
    onChange(remainingSpots, remainingSpots.length - 1);
  }

  return (
    <Column gap="sm">
      <Text variant="caption" color="muted" isCentered>
        Tap a face to blur it. Drag a blur to move it.
      </Text>
      <Row gap="xs">
        <ScrollView horizontal contentContainerStyle={styles.chips}>
          {spots.map((spot, index) => (
            <Chip
              key={index}
              role="radio"
              label={`Blur ${index + 1}`}
              accessibilityHint={describeSpot(photo, spot)}
              aria-checked={spot === selectedSpot}
              isSelected={spot === selectedSpot}
              onPress={() => onSelect(index)}
            />
          ))}
          <Chip label="Add a blur" onPress={addSpot} />
        </ScrollView>
        <IconButton
          icon={Trash}
          label="Remove blur"
          disabled={!selectedSpot}
          onPress={removeSelectedSpot}
        />
      </Row>
      <Row style={styles.toolbar}>
        <Row style={styles.buttonGroup}>
          {resizeSteps.map(({ factor, ...button }) => (
            <IconButton
              key={button.label}
              {...button}
              disabled={!selectedSpot}
              onPress={() => updateSelectedSpot((spot) => resizeSpot(photo, spot, factor))}
            />
          ))}
        </Row>
        <Row style={styles.buttonGroup}>
          {moveSteps.map(({ x, y, ...button }) => (
            <IconButton
              key={button.label}
              {...button}
              disabled={!selectedSpot}
              onPress={() =>
                updateSelectedSpot((spot) => moveSpot(photo, spot, { x: x * width, y: y * height }))
              }
            />
          ))}
        </Row>
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  chips: { gap: spacing.xs },
  toolbar: { justifyContent: 'space-between' },
  buttonGroup: {
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
}));
