import { Children, type ReactNode } from 'react';
import { Column, Row } from './layout';
import { useHasLargeText } from './useHasLargeText';

/** Buttons of equal width side by side. They stack under large text, so that no word breaks. */
export function ButtonRow({ children }: { children: ReactNode }) {
  if (useHasLargeText()) return <Column gap="sm">{children}</Column>;
  return (
    <Row gap="sm">
      {Children.map(children, (button) => button && <Column fills>{button}</Column>)}
    </Row>
  );
}
