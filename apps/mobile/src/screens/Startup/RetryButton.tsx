import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { useAppStore } from '../../store/hooks';

export function RetryButton(): ReactNode {
  const start = useAppStore((state) => state.start);
  const [isBusy, setIsBusy] = useState(false);
  const handlePress = (): void => {
    setIsBusy(true);
    void start().then(() => setIsBusy(false));
  };
  return <Button label={t`Try again`} busy={isBusy} onPress={handlePress} />;
}
