import { t } from '@lingui/core/macro';
import { useState } from 'react';
import type { InlineMessageProps } from '../../components/feedback/InlineMessage';
import { useShowToast } from '../../components/feedback/Toast';
import type { PurchaseAction, PurchaseOutcome } from '../../model/subscription';
import { usePlatform, useSubscriptionStore } from '../../store/hooks';

type FailedOutcome = Exclude<PurchaseOutcome, 'active'>;

function getOutcomeNotice(outcome: FailedOutcome): InlineMessageProps {
  const notices: Record<FailedOutcome, InlineMessageProps> = {
    cancelled: { tone: 'hint', message: t`Cancelled. You weren’t charged.` },
    nothingToRestore: { tone: 'hint', message: t`The store has no subscription to restore.` },
    refused: {
      tone: 'error',
      message: t`The store refused. Check your payment details there, then try again.`,
    },
    unavailable: { tone: 'error', message: t`Couldn’t reach the store. Try again later.` },
  };
  return notices[outcome];
}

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
    if (outcome !== 'active') return setNotice(getOutcomeNotice(outcome));
    haptics.play('success');
    showToast(t`You’re subscribed. Thank you.`);
  };

  const runPurchase = (action: PurchaseAction): void => {
    if (runningAction !== null) return;
    setNotice(null);
    void runStoreAction(action).then(handleOutcome);
  };
  return { runningAction, notice, runPurchase };
}
