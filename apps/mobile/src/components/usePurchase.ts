import { useState } from 'react';
import type { PurchaseOutcome } from '../model/subscription';
import { usePlatform, useSubscriptionStore } from '../store/hooks';
import type { InlineMessageProps } from './InlineMessage';
import { useShowToast } from './Toast';

type PurchaseAction = 'subscribe' | 'restore';

const OUTCOME_NOTICES: Record<Exclude<PurchaseOutcome, 'active'>, InlineMessageProps> = {
  cancelled: { tone: 'hint', message: 'Cancelled. You weren’t charged.' },
  nothingToRestore: { tone: 'hint', message: 'The store has no subscription to restore.' },
  refused: {
    tone: 'error',
    message: 'The store refused. Check your payment details there, then try again.',
  },
  unavailable: { tone: 'error', message: 'Couldn’t reach the store. Try again later.' },
};

interface Purchase {
  runningAction: PurchaseAction | null;
  /** Why the last action did not activate the subscription. */
  notice: InlineMessageProps | null;
  runPurchase: (action: PurchaseAction) => void;
}

export function usePurchase(): Purchase {
  const subscribe = useSubscriptionStore((state) => state.subscribe);
  const restore = useSubscriptionStore((state) => state.restore);
  const { haptics } = usePlatform();
  const showToast = useShowToast();
  const [runningAction, setRunningAction] = useState<PurchaseAction | null>(null);
  const [notice, setNotice] = useState<InlineMessageProps | null>(null);

  const handleOutcome = (outcome: PurchaseOutcome): void => {
    setRunningAction(null);
    if (outcome !== 'active') return setNotice(OUTCOME_NOTICES[outcome]);
    haptics.play('success');
    showToast('You’re subscribed. Thank you.');
  };

  const runPurchase = (action: PurchaseAction): void => {
    if (runningAction !== null) return;
    setRunningAction(action);
    setNotice(null);
    (action === 'subscribe' ? subscribe() : restore()).then(handleOutcome, () =>
      handleOutcome('unavailable'),
    );
  };
  return { runningAction, notice, runPurchase };
}
