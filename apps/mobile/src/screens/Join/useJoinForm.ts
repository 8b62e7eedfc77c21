import { useRef, useState } from 'react';
import type { InlineMessageProps } from '../../components/InlineMessage';
import { PAIRING_FAILURE_MESSAGES } from '../../components/pairingMessages';
import { useShowToast } from '../../components/Toast';
import { useTransientMessage } from '../../components/useTransientMessage';
import {
  CODE_LENGTH,
  parseCodeInput,
  parseQrPayload,
  type Invitation,
} from '../../model/pairingCode';
import { usePlatform } from '../../store/hooks';
import { useClaimCode } from '../../store/useClaimCode';
import { resetToContact } from '../resetToContact';
import type { ScreenProps } from '../routes';

const AMBIGUOUS_CHARACTER_HINT: InlineMessageProps = {
  tone: 'hint',
  message: 'Codes never contain 0, O, 1 or I. Check that character again.',
};

interface JoinForm {
  code: string;
  notice: InlineMessageProps | null;
  scanError: string | null;
  isClaiming: boolean;
  changeCode: (code: string) => void;
  submitCode: () => void;
  handleScan: (payload: string) => void;
}

export function useJoinForm({ navigation, route }: ScreenProps<'Join'>): JoinForm {
  const { haptics } = usePlatform();
  const showToast = useShowToast();
  const { isClaiming, claimCode } = useClaimCode(route.params.nickname);
  const [code, setCode] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [scanError, showScanError] = useTransientMessage();
  const scannedInvitationRef = useRef<Invitation | null>(null);
  const { hasAmbiguousCharacter } = parseCodeInput(code);

  const changeCode = (nextCode: string): void => {
    setCode(nextCode);
    setError(null);
  };

  const claimInvitation = async (invitation: Invitation): Promise<void> => {
    setError(null);
    const result = await claimCode(invitation);
    if (result === null || !navigation.isFocused()) return;
    if (result.kind === 'failed') {
      haptics.play('warning');
      setError(PAIRING_FAILURE_MESSAGES[result.reason]);
    } else if (result.kind === 'alreadyPaired') {
      showToast('You’re already connected');
      resetToContact(navigation, 'Chat', result.contactId);
    } else {
      resetToContact(navigation, 'Paired', result.contactId);
    }
  };

  const submitCode = (): void => {
    if (hasAmbiguousCharacter) return haptics.play('warning');
    if (code.length < CODE_LENGTH) return setError(`Enter all ${CODE_LENGTH} characters`);
    // A retry of a scanned code keeps its device ID, against which the relay's key is checked.
    const scanned = scannedInvitationRef.current;
    void claimInvitation(scanned?.code === code ? scanned : { code, initiatorId: null });
  };

  const handleScan = (payload: string): void => {
    const invitation = parseQrPayload(payload);
    if (invitation === null) return showScanError('Not a pairing code');
    // The scanner reports every frame, and each scanned code is claimed once.
    if (isClaiming || invitation.code === scannedInvitationRef.current?.code) return;
    scannedInvitationRef.current = invitation;
    haptics.play('impact');
    setCode(invitation.code);
    void claimInvitation(invitation);
  };

  const errorNotice = error === null ? null : { message: error };
  const notice = hasAmbiguousCharacter ? AMBIGUOUS_CHARACTER_HINT : errorNotice;
  return { code, notice, scanError, isClaiming, changeCode, submitCode, handleScan };
}
