import { hasErrorCode } from '@pov/contract';
import { useQuery } from '@tanstack/react-query';
import { Trash2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useConnection } from '../connection';
import { EmptyState, QueryFallback } from '../ui/states';
import { DecisionButtons } from './DecisionButtons';
import { DecisionDialog, type DialogAction } from './DecisionDialog';
import { ItemDetails } from './ItemDetails';
import { buildItemQuery } from './itemQuery';
import type { Decision } from './useDecision';

interface ItemViewProps {
  itemId: string;
  /** The name of another moderator who has this item open. */
  claimedBy?: string | null;
  onDecide: (decision: Decision) => void;
  /** Shown in place of the decision buttons once the item is decided or deleted. */
  decidedFooter?: ReactNode;
}

/** Give it `key={itemId}`: the blur and the loaded photo belong to one item. */
export function ItemView({ itemId, claimedBy, onDecide, decidedFooter }: ItemViewProps) {
  const { api } = useConnection();
  const query = useQuery(buildItemQuery(api, itemId));
  const [isPhotoLoaded, setIsPhotoLoaded] = useState(false);
  const [dialogAction, setDialogAction] = useState<DialogAction | null>(null);
  const item = query.data;
  const isDeleted = hasErrorCode(query.error, 'not_found');

  function renderItem() {
    if (isDeleted) {
      return (
        <EmptyState
          icon={Trash2}
          title="This item is gone"
          detail="It was deleted, so there is nothing to decide."
        >
          {decidedFooter}
        </EmptyState>
      );
    }
    if (!item) return <QueryFallback query={query} />;
    return (
      <ItemDetails item={item} claimedBy={claimedBy} onPhotoLoad={() => setIsPhotoLoaded(true)}>
        {item.isOpen ? (
          <DecisionButtons
            item={item}
            canApprove={isPhotoLoaded}
            onDecide={onDecide}
            onOpenDialog={setDialogAction}
          />
        ) : (
          decidedFooter
        )}
      </ItemDetails>
    );
  }

  return (
    <>
      {renderItem()}
      {item && dialogAction && (
        <DecisionDialog
          item={item}
          action={dialogAction}
          isObsolete={isDeleted || !item.isOpen}
          onDecide={onDecide}
          onClose={() => setDialogAction(null)}
        />
      )}
    </>
  );
}
