import {useDevice} from '@core/device';
import {useMediaUri, type TimelineItem} from '@core/sync';
import {getMediaReference} from '../utils/media';

/** A pending photo is shown from the offline queue's copy. */
export function useThumbnail(item: TimelineItem): {
  uri: string | undefined;
  isError: boolean;
} {
  const {files} = useDevice();
  const {data, isError} = useMediaUri(getMediaReference(item, 'thumbnail'));
  const attachment = item.queueEntry?.attachment;
  return {
    uri: attachment ? files.getUri(attachment.relativePath) : data,
    isError,
  };
}
