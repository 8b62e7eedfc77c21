import { plural, t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import type { InlineMessageProps } from '../../components/feedback/InlineMessage';
import { useTransientMessage } from '../../components/feedback/useTransientMessage';
import { describeCodeFailure, getDamagedLinkMessage } from '../../features/pairing/pairingMessages';
import { hasAmbiguousCharacter, parseCodeInput } from '../../model/codeInput';
import { findPairingOffer, isInvitation, type PairingOffer } from '../../model/invitation';
import { CODE_LENGTH, type PairingCode, type PairingFailure } from '../../model/pairingCode';
import { isolateBidi } from '../../model/text';
import { SECOND_MS } from '../../model/timer';
import { usePlatform } from '../../store/hooks';
import type { ScreenProps } from '../routes';
import { useJoin } from './useJoin';

/** After these, the same QR code can still pair. */
const TRANSIENT_FAILURES: PairingFailure[] = ['offline', 'relayUnreachable', 'relayError'];
const RESCAN_DELAY_MS = 3 * SECOND_MS;

interface JoinForm {
  code: string;
  /** The codes in a pasted text, if there are several. */
  codeChoices: string[];
  notice: InlineMessageProps | null;
  scanError: string | null;
  isClaiming: boolean;
  changeText: (text: string) => void;
  chooseCode: (code: string) => void;
  submitCode: () => void;
  handleScan: (payload: string) => void;
}

/** Text that is pasted after existing characters replaces them, unless it only completes them. */
function getNewText(text: string, previousCode: string): string {
  const appendedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : '';
  return appendedText.replace(/[\s-]/g, '').length >= CODE_LENGTH ? appendedText : text;
}

export function useJoinForm({ navigation, route }: ScreenProps<'Join'>): JoinForm {
  const { nickname } = route.params;
  const { clock, haptics, network } = usePlatform();
  const { isClaiming, claimOffer } = useJoin(navigation, nickname);
  const [code, setCode] = useState('');
  const [codeChoices, setCodeChoices] = useState<string[]>([]);
  const [error, setError] = useState<string | null>(null);
  const [scanError, showScanError] = useTransientMessage();
  /** From a QR code or a link. Its device ID is checked against the relay's key at every attempt. */
  const linkedCodeRef = useRef<PairingCode | null>(null);
  /** The scanner reports every frame, so the last payload is ignored until `retryAt`. */
  const lastScanRef = useRef<{ payload: string; retryAt: number } | null>(null);

  const chooseCode = (nextCode: string): void => {
    setCode(nextCode);
    setCodeChoices([]);
    setError(null);
  };

  const acceptOffer = (offer: PairingOffer): void => {
    if (isInvitation(offer)) {
      navigation.navigate('JoinLink', { offer, prefersNickname: nickname !== null });
    } else {
      linkedCodeRef.current = offer;
      chooseCode(offer.code);
    }
  };

  const changeText = (text: string): void => {
    chooseCode(code);
    const offer = findPairingOffer(text);
    if (offer === 'damaged') return setError(getDamagedLinkMessage());
    if (offer !== null) return acceptOffer(offer);

    const input = parseCodeInput(getNewText(text, code));
    switch (input.kind) {
      case 'code':
        return setCode(input.code);
      case 'severalCodes':
        setCode('');
        return setCodeChoices(input.codes);
      case 'noCode':
        return setError(t`There’s no code or invitation in that text`);
      case 'unknownCharacter':
        return setError(
          t`Codes never contain “${{ character: isolateBidi(input.character) }}”. They use A–Z and 2–9.`,
        );
    }
  };

  const claimCode = async (offer: PairingCode): Promise<PairingFailure | null> => {
    setError(null);
    const failure = await claimOffer(offer);
    if (failure !== null) setError(describeCodeFailure(failure));
    return failure;
  };

  const submitCode = (): void => {
    if (hasAmbiguousCharacter(code)) return haptics.play('warning');
    if (code.length < CODE_LENGTH)
      return setError(
        plural(CODE_LENGTH, { one: 'Enter # character', other: 'Enter all # characters' }),
      );
    const linkedCode = linkedCodeRef.current;
    void claimCode(linkedCode?.code === code ? linkedCode : { code, initiatorId: null });
  };

  const isRepeatedScan = (payload: string): boolean => {
    const lastScan = lastScanRef.current;
    if (lastScan?.payload !== payload) return false;
    return clock.getMonotonicTime() < lastScan.retryAt || !network.isConnected();
  };

  const handleScan = async (payload: string): Promise<void> => {
    const offer = findPairingOffer(payload);
    if (offer === null || offer === 'damaged') return showScanError(t`Not a pairing code`);
    if (isClaiming || !navigation.isFocused()) return;
    if (isInvitation(offer)) return acceptOffer(offer);
    if (isRepeatedScan(payload)) return;

    const scan = { payload, retryAt: Infinity };
    lastScanRef.current = scan;
    haptics.play('impact');
    acceptOffer(offer);
    const failure = await claimCode(offer);
    if (failure !== null && TRANSIENT_FAILURES.includes(failure)) {
      scan.retryAt = clock.getMonotonicTime() + (network.isConnected() ? RESCAN_DELAY_MS : 0);
    }
  };

  const hint: InlineMessageProps | null = hasAmbiguousCharacter(code)
    ? { tone: 'hint', message: t`Codes never contain 0, O, 1 or I. Check that character again.` }
    : null;
  return {
    code,
    codeChoices,
    notice: error === null ? hint : { message: error },
    scanError,
    isClaiming,
    changeText,
    chooseCode,
    submitCode,
    handleScan: (payload) => void handleScan(payload),
  };
}
