import type {FakeDevice} from '../../fakes/device';
import {hideSystemBanner, showSystemBanner} from './systemBanner';

const AUDIO_PROGRESS_INTERVAL_MS = 100;

export function connectLifecycle({lifecycle}: FakeDevice): void {
  lifecycle.setActive(!document.hidden);
  document.addEventListener('visibilitychange', () =>
    lifecycle.setActive(!document.hidden),
  );
}

export function connectNotificationTray({
  notificationTray: tray,
  permissions,
}: FakeDevice): void {
  const {displayNotification, cancelNotification} = tray;
  tray.displayNotification = async (message, options) => {
    await displayNotification(message, options);
    if (!options.isSilent && permissions.isAllowed('notifications')) {
      showSystemBanner(message, () => tray.pressNotification(message));
    }
  };
  tray.cancelNotification = async id => {
    await cancelNotification(id);
    hideSystemBanner(id);
  };
}

export function connectLinks({links}: FakeDevice): void {
  const {openUrl} = links;
  links.initialUrl = new URLSearchParams(location.search).get('link');
  // A reload is a launch without the link.
  for (const {history, location} of [window, parent]) {
    history.replaceState(null, '', location.pathname);
  }
  links.openUrl = async url => {
    await openUrl(url);
    if (url.startsWith('http')) {
      open(url, '_blank', 'noopener');
    } else {
      showSystemBanner({title: 'Opened in another app', body: url});
    }
  };
}

/** The fake's own text stands in when the browser refuses access to its clipboard. */
export function connectClipboard({clipboard}: FakeDevice): void {
  const {readText, writeText} = clipboard;
  clipboard.readText = () => navigator.clipboard.readText().catch(readText);
  clipboard.writeText = text => {
    writeText(text);
    navigator.clipboard.writeText(text).catch(console.debug);
  };
}

export function connectShareSheet({shareSheet, clipboard}: FakeDevice): void {
  const {shareText, shareFile} = shareSheet;
  shareSheet.shareText = async text => {
    const isShared = await shareText(text);
    if (isShared) {
      clipboard.writeText(text);
      showSystemBanner({title: 'Shared to the clipboard', body: text});
    }
    return isShared;
  };
  shareSheet.shareFile = async (uri, mimeType) => {
    await shareFile(uri, mimeType);
    showSystemBanner({title: 'Shared a file', body: mimeType});
  };
}

export function connectAudioClock({
  audioPlayer,
  audioRecorder,
}: FakeDevice): void {
  setInterval(() => {
    audioPlayer.advanceTime(AUDIO_PROGRESS_INTERVAL_MS);
    audioRecorder.advanceTime(AUDIO_PROGRESS_INTERVAL_MS);
  }, AUDIO_PROGRESS_INTERVAL_MS);
}

/** A crash report becomes an uncaught error, which the console shows and which fails a test. */
export function connectCrashReporter({crashReporter}: FakeDevice): void {
  crashReporter.reportError = error => reportError(error);
}
