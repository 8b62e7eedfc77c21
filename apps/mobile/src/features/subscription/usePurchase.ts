import { useState } from 'react';
import type { InlineMessageProps } from '../../components/feedback/InlineMessage';
import { useShowToast } from '../../components/feedback/Toast';
import type { PurchaseAction, PurchaseOutcome } from '../../model/subscription';
import { usePlatform, useSubscriptionStore } from '../../store/hooks';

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
  const runningAction = useSubscriptionStore((state) => state.runningAction);
  const runStoreAction = useSubscriptionStore((state) => state.runPurchase);
  const { haptics } = usePlatform();
  const showToast = useShowToast();
  const [notice, setNotice] = useState<InlineMessageProps | null>(null);

  const handleOutcome = (outcome: PurchaseOutcome): void => {
    if (outcome !== 'active') return setNotice(OUTCOME_NOTICES[outcome]);
    haptics.play('success');
    showToast('You’re subscribed. Thank you.');
  };

  const runPurchase = (action: PurchaseAction): void => {
    if (runningAction !== null) return;
    setNotice(null);
    void runStoreAction(action).then(handleOutcome);
  };
  return { runningAction, notice, runPurchase };
}
