import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/layout';
import { spacing } from '../../ui/theme';

/** A tab of a circle, with its main action within the thumb's reach. */
export function TabLayout({ footer, children }: { footer: ReactNode; children: ReactNode }) {
  return (
    <>
      <Column fills>{children}</Column>
      <Column gap="sm" style={styles.footer}>
        {footer}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ footer: { padding: spacing.md, paddingTop: spacing.sm } });
