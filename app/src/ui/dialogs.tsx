import { useCallback, type ReactNode } from 'react';
import { Button } from './Button';
import type { IconSource } from './Icon';
import { Column } from './layout';
import { ListRow } from './ListRow';
import { useSheet } from './Sheet';
import { Text } from './Text';

export interface MenuAction {
  label: string;
  detail?: string;
  icon?: IconSource;
  isDestructive?: boolean;
  onPress: () => unknown;
}

export function useShowMenu(): (title: string, actions: MenuAction[], header?: ReactNode) => void {
  const { showSheet, closeSheet } = useSheet();
  return useCallback(
    (title, actions, header) =>
      showSheet(
        title,
        <>
          {header}
          <Column>
            {actions.map(({ isDestructive, onPress, ...action }) => (
              <ListRow
                key={action.label}
                {...action}
                isAction
                color={isDestructive ? 'danger' : 'text'}
                onPress={() => {
                  closeSheet();
                  onPress();
                }}
              />
            ))}
          </Column>
        </>,
      ),
    [showSheet, closeSheet],
  );
}

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => unknown;
}

export function useShowConfirmation(): (confirmation: Confirmation) => void {
  const { showSheet, closeSheet } = useSheet();
  return useCallback(
    ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, onConfirm }) =>
      showSheet(
        title,
        <>
          <Text color="muted">{message}</Text>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => {
              closeSheet();
              onConfirm();
            }}
          />
          <Button label={cancelLabel} variant="secondary" onPress={closeSheet} />
        </>,
      ),
    [showSheet, closeSheet],
  );
}
