import { formatCount, limits, type ProOption } from '@pov/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useApiQuery } from '../../api/queries';
import { useNavigation } from '../../navigation/navigation';
import type { RouteParams } from '../../navigation/routes';
import { Screen, ScrollBody } from '../../navigation/Screen';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { EmptyState, QueryView } from '../../ui/states';
import { Text } from '../../ui/Text';
import { createStyles, radii, spacing } from '../../ui/theme';
import { TouchableRow } from '../../ui/Touchable';
import { truncateText } from '../../ui/truncateText';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { useCurrentUser } from '../accounts/currentUser';
import { useSpend } from '../points/useSpend';

const cost = formatCount(limits.proCost, 'point');
const maxButtonNameLength = 12;

interface ProOptionRowProps {
  pro: ProOption;
  isSelected: boolean;
  onPress: () => void;
}

function ProOptionRow({ pro, isSelected, onPress }: ProOptionRowProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <TouchableRow
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      {!hasLargeText && <Avatar id={pro.id} name={pro.displayName} size={44} />}
      <Column fills>
        <Text variant="strong" numberOfLines={2}>
          {pro.displayName}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {pro.isFriend ? `Friend · ${pro.city}` : pro.city}
        </Text>
      </Column>
      <Icon source={isSelected ? CircleCheck : Circle} color={isSelected ? 'accent' : 'muted'} />
    </TouchableRow>
  );
}

export function ProPickerScreen({ askId }: RouteParams['proPicker']) {
  const { points } = useCurrentUser();
  const { goBack } = useNavigation();
  const { spendPoints, isSpending } = useSpend();
  const query = useApiQuery('listPros', { askId });
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedPro = query.data?.items.find(({ id }) => id === selectedId);

  function renderPros({ items }: { items: ProOption[] }) {
    if (items.length === 0) {
      return (
        <EmptyState
          icon={BadgeCheck}
          title="No Pro to ask right now"
          detail="Pros who can see this ask show up here, unless you've already asked them."
        />
      );
    }
    return (
      <>
        <Text color="muted">
          The Pro you pick can see this ask, and sends you a verdict with a note. No answer in{' '}
          {formatCount(limits.proRequestHours, 'hour')}? You get your points back.
        </Text>
        <Column gap="sm" role="radiogroup" aria-label="Pros">
          {items.map((pro) => (
            <ProOptionRow
              key={pro.id}
              pro={pro}
              isSelected={pro === selectedPro}
              onPress={() => setSelectedId(pro.id)}
            />
          ))}
        </Column>
      </>
    );
  }

  const footer = (
    <>
      <Text variant="caption" color="muted" isCentered>
        You have {formatCount(points, 'point')}.
      </Text>
      <Button
        label={`Ask ${truncateText(selectedPro?.displayName ?? 'a Pro', maxButtonNameLength)} for ${cost}`}
        disabled={!selectedPro}
        isBusy={isSpending}
        onPress={() => spendPoints({ kind: 'pro', askId, proId: selectedId }, goBack)}
      />
    </>
  );

  return (
    <Screen title="Ask a Pro" footer={Boolean(query.data?.items.length) && footer}>
      <ScrollBody>
        <QueryView query={query}>{renderPros}</QueryView>
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
}));
