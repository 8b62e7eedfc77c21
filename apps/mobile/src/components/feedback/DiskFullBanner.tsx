import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useIsDiskFull } from '../../store/useIsDiskFull';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { Banner } from './Banner';

const MESSAGE = 'This phone is out of space';

/** Renders nothing while the database can be written. */
export function DiskFullBanner(): ReactNode {
  const isDiskFull = useIsDiskFull();
  useAnnouncement(isDiskFull ? MESSAGE : null);
  return (
    isDiskFull && (
      <Banner
        isError
        icon={HardDrive}
        message={MESSAGE}
        description="New messages wait on the relay until you free some."
      />
    )
  );
}
