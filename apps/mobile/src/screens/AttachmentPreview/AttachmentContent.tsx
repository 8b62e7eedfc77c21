import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import type { Attachment } from '../../model/attachment';
import { DocumentSummary } from '../MediaViewer/MediaStates';
import { VideoPlayback } from '../MediaViewer/VideoPlayback';
import { ZoomableImage } from '../MediaViewer/ZoomableImage';

export function AttachmentContent({ attachment }: { attachment: Attachment }): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = (): void => setHasFailed(true);

  if (hasFailed) {
    return (
      <EmptyState
        icon={EyeOff}
        title="No preview"
        description="This phone can’t show the file. You can still send it, but theirs may not either."
      />
    );
  }
  switch (attachment.kind) {
    case 'image':
      return <ZoomableImage uri={attachment.uri} size={attachment} onError={handleError} />;
    case 'video':
      return <VideoPlayback uri={attachment.uri} onError={handleError} />;
    default:
      return <DocumentSummary file={attachment} />;
  }
}
