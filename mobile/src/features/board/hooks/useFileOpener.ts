import {ensureMediaFile, useSync, type TimelineItem} from '@core/sync';
import {useToast} from '@shared/components';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getMediaReference} from '../utils/media';

interface FileOpener {
  /** From 0 to 1, or null while no download runs. */
  downloadProgress: number | null;
  openFile: () => void;
}

export function useFileOpener(item: TimelineItem): FileOpener {
  const {t} = useTranslation();
  const sync = useSync();
  const {showToast, showError} = useToast();
  const [progress, setProgress] = useState(0);
  const download = useMutation({
    mutationFn: async () => {
      const media = getMediaReference(item, 'original');
      return media
        ? ensureMediaFile(sync, media, setProgress)
        : item.queueEntry?.attachment?.relativePath;
    },
    onMutate: () => setProgress(0),
    onError: showError,
  });

  async function showFile(relativePath: string): Promise<void> {
    const {files, shareSheet} = sync.device;
    const mimeType = item.mediaMime ?? 'application/octet-stream';
    if (!(await files.openFile(relativePath, mimeType))) {
      showToast(t('board.item.noViewer'));
      await shareSheet.shareFile(files.getUri(relativePath), mimeType);
    }
  }

  return {
    downloadProgress: download.isPending ? progress : null,
    // A callback passed to mutate is skipped after an unmount, so no viewer opens once the user has left.
    openFile: () =>
      download.mutate(undefined, {
        onSuccess: relativePath =>
          relativePath && showFile(relativePath).catch(showError),
      }),
  };
}
