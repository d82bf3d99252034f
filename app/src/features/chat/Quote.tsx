import type { ChatMessage } from '@pov/contract';
import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { useApiQuery } from '../../api/queries';
import { Text } from '../../ui/Text';
import { createStyles, spacing } from '../../ui/theme';

/** The room's loaded messages, which a quote needs no request for. */
export const LoadedMessagesContext = createContext<ChatMessage[]>([]);

/** The start of the message that another one answers. */
export function Quote({ circleId, messageId }: { circleId: string; messageId: string }) {
  const styles = useStyles();
  const loadedMessage = useContext(LoadedMessagesContext).find(({ id }) => id === messageId);
  const query = useApiQuery('getMessage', { circleId, messageId }, { enabled: !loadedMessage });
  const message = loadedMessage ?? (query.isError ? undefined : query.data);
  return (
    <View style={styles.quote}>
      {message && (
        <Text variant="label" numberOfLines={1}>
          {message.author.displayName}
        </Text>
      )}
      <Text variant="caption" color="muted" numberOfLines={2}>
        {message?.body ?? (query.isLoading ? 'Loading…' : 'Message unavailable')}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  quote: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
    backgroundColor: colors.background,
  },
}));
