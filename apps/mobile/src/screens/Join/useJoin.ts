import { t } from '@lingui/core/macro';
import { useShowToast } from '../../components/feedback/Toast';
import type { PairingOffer } from '../../model/invitation';
import type { PairingFailure } from '../../model/pairingCode';
import { usePlatform } from '../../store/hooks';
import { useClaimCode } from '../../store/useClaimCode';
import { resetToContact } from '../resetToContact';
import type { ScreenProps } from '../routes';

interface Join {
  isClaiming: boolean;
  /** Opens the new contact's screen, or resolves to the failure that the caller shows. */
  claimOffer: (offer: PairingOffer) => Promise<PairingFailure | null>;
}

export function useJoin(
  navigation: ScreenProps<'Join' | 'JoinLink'>['navigation'],
  nickname: string | null,
): Join {
  const { haptics } = usePlatform();
  const showToast = useShowToast();
  const { isClaiming, claimCode } = useClaimCode(nickname);

  const claimOffer = async (offer: PairingOffer): Promise<PairingFailure | null> => {
    const result = await claimCode(offer);
    if (result === null || !navigation.isFocused()) return null;
    if (result.kind === 'failed') {
      haptics.play('warning');
      return result.reason;
    }
    if (result.kind === 'alreadyPaired') showToast(t`You’re already connected`);
    resetToContact(navigation, result.kind === 'paired' ? 'Paired' : 'Chat', result.contactId);
    return null;
  };
  return { isClaiming, claimOffer };
}
