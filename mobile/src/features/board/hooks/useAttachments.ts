import type {PickedFile, Pickers} from '@core/device';
import {sendDraft, sendItem, useSync} from '@core/sync';
import {describeError} from '@shared/utils/describeError';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

export interface AttachmentError {
  message: string;
  isPermissionDenied?: boolean;
}

export interface Attachments {
  /** The photos that the composer previews until they are sent. */
  photos: PickedFile[];
  errors: AttachmentError[];
  openPicker: (pickerName: keyof Pickers) => void;
  removePhoto: (photo: PickedFile) => void;
  sendPhotos: () => Promise<void>;
  clearErrors: () => void;
}

export function useAttachments(
  collaborationId: string,
  onSent: () => void,
): Attachments {
  const {t} = useTranslation();
  const sync = useSync();
  const [photos, setPhotos] = useState<PickedFile[]>([]);
  const [errors, setErrors] = useState<AttachmentError[]>([]);

  function addError(error: AttachmentError): void {
    setErrors(earlierErrors => [...earlierErrors, error]);
  }

  /** Never rejects, so that one refused file does not stop the others. */
  function reportResult(
    {fileName}: PickedFile,
    result: Promise<void>,
  ): Promise<void> {
    return result.then(onSent, error =>
      addError({
        message: t('board.composer.fileRefused', {
          fileName,
          reason: describeError(error),
        }),
      }),
    );
  }

  async function sendFiles(
    kind: 'photo' | 'file',
    files: PickedFile[],
  ): Promise<void> {
    for (const file of files) {
      await reportResult(file, sendItem(sync, collaborationId, {kind}, file));
    }
  }

  async function sendPhotos(): Promise<void> {
    const [file, ...otherFiles] = photos;
    setPhotos([]);
    if (file) {
      await reportResult(
        file,
        sendDraft(sync, collaborationId, {kind: 'photo', file}),
      );
      await sendFiles('photo', otherFiles);
    }
  }

  async function pickAttachments(pickerName: keyof Pickers): Promise<void> {
    const result = await sync.device.pickers[pickerName]();
    if (result.status === 'picked') {
      return pickerName === 'pickFiles'
        ? sendFiles('file', result.files)
        : setPhotos([...photos, ...result.files]);
    }
    if (result.status !== 'cancelled') {
      addError({
        message: t(`board.pickerErrors.${pickerName}.${result.status}`),
        isPermissionDenied: result.status === 'denied',
      });
    }
  }

  function openPicker(pickerName: keyof Pickers): void {
    setErrors([]);
    pickAttachments(pickerName).catch(error => {
      sync.reportError(error);
      addError({message: describeError(error)});
    });
  }

  return {
    photos,
    errors,
    openPicker,
    removePhoto: photo => setPhotos(photos.filter(other => other !== photo)),
    sendPhotos,
    clearErrors: () => setErrors([]),
  };
}
