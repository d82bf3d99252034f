import { range } from 'es-toolkit';
import { useState } from 'react';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/Chip';
import { Card, layoutStyles } from '../../ui/layout';
import { useSheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

function buildOptions(numbers: number[]) {
  return numbers
    .map((number) => String(number).padStart(2, '0'))
    .map((value) => ({ value, label: value }));
}

const hourOptions = buildOptions(range(24));
const minuteOptions = buildOptions(range(0, 60, 15));

interface TimePickerProps {
  /** `HH:MM`. */
  value: string;
  onChange: (value: string) => void;
}

function TimePicker({ value, onChange }: TimePickerProps) {
  const { closeSheet } = useSheet();
  const [hour, setHour] = useState(value.slice(0, 2));
  const [minute, setMinute] = useState(value.slice(3));

  function confirmTime(): void {
    closeSheet();
    onChange(`${hour}:${minute}`);
  }

  return (
    <>
      <ChipGroup label="Hour" options={hourOptions} value={hour} onChange={setHour} />
      <ChipGroup label="Minute" options={minuteOptions} value={minute} onChange={setMinute} />
      <Button label={`Set to ${hour}:${minute}`} onPress={confirmTime} />
    </>
  );
}

interface TimeFieldProps extends TimePickerProps {
  label: string;
  isLocked: boolean;
}

export function TimeField({ label, isLocked, ...picker }: TimeFieldProps) {
  const { showSheet } = useSheet();
  const content = (
    <>
      <Text variant="caption" color="muted" isCentered>
        {label}
      </Text>
      <Text variant="title" color={isLocked ? 'text' : 'accent'} isCentered>
        {picker.value}
      </Text>
    </>
  );
  if (isLocked)
    return (
      <Card fills accessible>
        {content}
      </Card>
    );
  return (
    <Touchable
      label={`${label} ${picker.value}`}
      onPress={() => showSheet(label, <TimePicker {...picker} />)}
      style={layoutStyles.fill}
    >
      <Card>{content}</Card>
    </Touchable>
  );
}
