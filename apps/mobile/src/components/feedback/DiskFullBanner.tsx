import { t } from '@lingui/core/macro';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useIsDiskFull } from '../../store/useIsDiskFull';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { Banner } from './Banner';

/** Renders nothing while the database can be written. */
export function DiskFullBanner(): ReactNode {
  const isDiskFull = useIsDiskFull();
  const message = t`This phone is out of space`;
  useAnnouncement(isDiskFull ? message : null);
  return (
    isDiskFull && (
      <Banner
        isError
        icon={HardDrive}
        message={message}
        description={t`New messages wait on the relay until you free some.`}
      />
    )
  );
}
