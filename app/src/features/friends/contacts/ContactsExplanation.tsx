import BellOff from 'lucide-react-native/icons/bell-off';
import Hash from 'lucide-react-native/icons/hash';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet } from 'react-native';
import { ScrollBody } from '../../../navigation/Screen';
import { Card, Column } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { DiscoverableSwitch } from './DiscoverableSwitch';

/** Shown before the permission is requested and before any contact is read. */
export function ContactsExplanation() {
  return (
    <ScrollBody>
      <Column gap="sm" style={styles.introduction}>
        <Text variant="title">See who you know</Text>
        <Text color="muted">
          We can check the phone numbers in your contacts for people who already have an account.
        </Text>
      </Column>
      <Notice
        icon={Smartphone}
        title="Names stay on your phone"
        detail="So do photos, emails and everything else in your contacts."
      />
      <Notice
        icon={Hash}
        title="Numbers are sent as codes"
        detail="Your phone turns each number into a code (a hash) for our server to compare. A code can be traced back to its number, so we don't keep any of them."
      />
      <Notice
        icon={BellOff}
        title="Nobody is contacted"
        detail="You choose who gets a friend request."
      />
      <Card>
        <DiscoverableSwitch />
      </Card>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ introduction: { padding: spacing.xs } });
