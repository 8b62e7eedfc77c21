import { t } from '@lingui/core/macro';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTransientMessage } from '../../components/feedback/useTransientMessage';
import { Scanner } from '../../features/scanner/Scanner';
import type { Contact } from '../../model/contact';
import { useContactsStore } from '../../store/hooks';

interface VerificationScannerProps {
  contact: Contact;
  onResult: (result: 'verified' | 'mismatch') => void;
}

export function VerificationScanner({ contact, onResult }: VerificationScannerProps): ReactNode {
  const verifyScan = useContactsStore((state) => state.verifyScan);
  const [error, showError] = useTransientMessage();
  const isCheckingRef = useRef(false);

  const checkPayload = async (payload: string): Promise<void> => {
    if (isCheckingRef.current) return;
    isCheckingRef.current = true;
    try {
      const result = await verifyScan(contact, payload);
      if (result === 'notVerificationCode') showError(t`Not a verification code`);
      else onResult(result);
    } catch {
      showError(t`Couldn’t save the result. Scan again.`);
    } finally {
      isCheckingRef.current = false;
    }
  };

  return (
    <Scanner
      error={error}
      cameraOffMessage={t`Camera off — compare the fingerprints`}
      onScan={(payload) => void checkPayload(payload)}
      style={styles.scanner}
    />
  );
}

const styles = StyleSheet.create({
  scanner: { alignSelf: 'stretch', flexGrow: 1, maxHeight: 320 },
});
