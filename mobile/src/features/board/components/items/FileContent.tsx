import type {TimelineItem} from '@core/sync';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFileOpener} from '../../hooks/useFileOpener';
import {formatFileSize} from '../../utils/media';
import {AttachmentSummary} from './AttachmentSummary';

interface FileContentProps {
  item: TimelineItem;
}

export function FileContent({item}: FileContentProps): ReactNode {
  const {t} = useTranslation();
  const {downloadProgress, openFile} = useFileOpener(item);
  return (
    item.media && (
      <AttachmentSummary
        item={item}
        icon={downloadProgress === null ? 'file-document-outline' : 'download'}
        title={item.media.fileName}
        detail={
          downloadProgress === null
            ? formatFileSize(item.media.byteCount)
            : t('board.item.downloading', {
                percent: Math.round(downloadProgress * 100),
              })
        }
        onPress={openFile}
      />
    )
  );
}
