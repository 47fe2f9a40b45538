import {i18n} from '@shared/i18n';
import {formatDay, formatTimeOfDay} from '@shared/utils/formatDate';

/** Formats whole seconds as m:ss. */
export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function formatRecordingTime(timestamp: string, today: number): string {
  return i18n.t('voiceNotes.recordedAt', {
    day: formatDay(timestamp, today),
    time: formatTimeOfDay(timestamp),
  });
}
