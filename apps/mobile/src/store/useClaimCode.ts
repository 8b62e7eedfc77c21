import { useRef, useState } from 'react';
import type { PairingOffer } from '../model/invitation';
import type { PairingFailure } from '../model/pairingCode';
import { useIdentityStores } from './context';
import { getPairingFailure } from './pairingCodeStore';

export type ClaimResult =
  | { kind: 'paired' | 'alreadyPaired'; contactId: string }
  | { kind: 'failed'; reason: PairingFailure };

interface CodeClaim {
  isClaiming: boolean;
  /** Never rejects. Resolves to null, without a request, while another claim is running. */
  claimCode: (offer: PairingOffer) => Promise<ClaimResult | null>;
}

export function useClaimCode(nickname: string | null): CodeClaim {
  const { services, contacts } = useIdentityStores();
  const [isClaiming, setIsClaiming] = useState(false);
  // The scanner can report a second frame before the state above has rendered.
  const isClaimingRef = useRef(false);

  const claimCode = async (offer: PairingOffer): Promise<ClaimResult | null> => {
    if (isClaimingRef.current) return null;
    isClaimingRef.current = true;
    setIsClaiming(true);
    try {
      const { contactId, wasAlreadyPaired } = await services.pairing.claimCode(offer, nickname);
      await contacts.getState().refreshContacts([contactId]);
      return { kind: wasAlreadyPaired ? 'alreadyPaired' : 'paired', contactId };
    } catch (error) {
      return { kind: 'failed', reason: getPairingFailure(error) };
    } finally {
      isClaimingRef.current = false;
      setIsClaiming(false);
    }
  };
  return { isClaiming, claimCode };
}
