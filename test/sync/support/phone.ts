import {getQueryKey} from '@core/api';
import {signIn, signOut} from '@core/session';
import {
  COLLABORATION_LIST_REQUEST,
  closeBoard,
  createSocketPushService,
  getTotalUnreadCount,
  markBoardRead,
  openBoard,
  selectBoard,
  selectConnectionState,
  selectDraft,
  selectLocalReadCursors,
  selectQueueEntries,
  selectTimeline,
  sendDraft,
  sendItem,
  updateDraft,
} from '@core/sync';
import {endpoints, userSchema} from '@porchnote/contracts';
import {createRuntime} from '@store/runtime';
import {selectStartupState} from '@store/startupState';
import {expect, onTestFinished, vi} from 'vitest';
import {
  createFakeDevice,
  restartDevice,
  storeSession,
} from '../../../dev/fakes/device';
import {startFaultProxy} from './faultProxy';

const WAIT_TIMEOUT_MS = 25_000;

export function waitUntil(condition, timeout = WAIT_TIMEOUT_MS) {
  return vi.waitUntil(condition, {timeout, interval: 5});
}

function toSession(user) {
  return {user: userSchema.parse(user), sessionToken: user.sessionToken};
}

/** The app's real store, sagas, API client and socket client on a fake device, behind a fault proxy. */
class Phone {
  reportedErrors = [];

  constructor(proxy, device) {
    this.proxy = proxy;
    this.device = device;
  }

  get sync() {
    return this.runtime.getSyncContext();
  }

  get queue() {
    return this.select(selectQueueEntries);
  }

  get tray() {
    return this.device.notificationTray;
  }

  select(selector, ...parameters) {
    return selector(this.runtime.store.getState(), ...parameters);
  }

  async launchApp() {
    this.device.crashReporter.reportError = error =>
      this.reportedErrors.push(error);
    this.runtime = createRuntime({
      serverUrl: this.proxy.url,
      device: this.device,
      createPushService: createSocketPushService,
    });
    await waitUntil(() => this.select(selectStartupState) !== 'loading');
  }

  /** Loses the memory and every unfinished write. */
  killApp() {
    const killedDevice = this.device;
    this.device = restartDevice(killedDevice);
    killedDevice.crashReporter.reportError = () => {};
    this.runtime.stop();
  }

  restartApp() {
    this.killApp();
    return this.launchApp();
  }

  setOnline(isOnline) {
    this.proxy.isDown = !isOnline;
    if (!isOnline) {
      this.proxy.resetConnections();
    }
    this.device.network.setConnected(isOnline);
  }

  waitForConnection() {
    return waitUntil(() => this.select(selectConnectionState) === 'online');
  }

  waitForEmptyQueue() {
    return waitUntil(() => this.queue.length === 0);
  }

  async signIn(user) {
    this.runtime.store.dispatch(signIn(toSession(user)));
    await waitUntil(() => this.sync);
  }

  signOut() {
    this.runtime.store.dispatch(signOut({userId: this.sync.userId}));
  }

  async openBoard({id}) {
    this.runtime.store.dispatch(openBoard(id));
    await waitUntil(() => this.select(selectBoard, id));
  }

  closeBoard({id}) {
    this.runtime.store.dispatch(closeBoard(id));
  }

  readBoard({id}) {
    markBoardRead(
      this.sync,
      id,
      this.select(selectBoard, id)?.items.at(-1)?.sequenceNumber ?? 0,
    );
  }

  typeText({id}, text) {
    updateDraft(this.sync, id, {text});
  }

  async sendTexts(board, ...texts) {
    for (const text of texts) {
      this.typeText(board, text);
      await sendDraft(this.sync, board.id);
    }
  }

  sendFile(
    {id},
    {
      kind = 'file',
      content = new Blob(['content']),
      fileName = 'offer.pdf',
      byteCount = content.size,
    } = {},
  ) {
    const uri = this.device.files.createTemporaryFile(content);
    return sendItem(
      this.sync,
      id,
      {kind},
      {uri, fileName, byteCount, width: null, height: null},
    );
  }

  getTimeline({id}) {
    return this.select(selectTimeline, id);
  }

  getTexts(board) {
    return this.getTimeline(board).map(item => item.text);
  }

  getLastItemReference(board) {
    return {
      collaborationId: board.id,
      itemId: this.getTimeline(board).at(-1).id,
    };
  }

  getDraftText({id}) {
    return this.select(selectDraft, id).text;
  }

  isOnDisk(text) {
    return [...this.device.storage.values.values()].some(value =>
      value.includes(text),
    );
  }

  getUnreadCount() {
    const pages = this.runtime.queryClient.getQueryData(
      getQueryKey(endpoints.listCollaborations, COLLABORATION_LIST_REQUEST),
    );
    return getTotalUnreadCount(pages, this.select(selectLocalReadCursors));
  }

  stop() {
    this.killApp();
    this.proxy.stop();
  }
}

export async function createPhone(server, user) {
  const phone = new Phone(
    await startFaultProxy(server.url),
    createFakeDevice(),
  );
  storeSession(phone.device, toSession(user));
  await phone.launchApp();
  return phone;
}

/** Returns a connected phone that can receive pushes. The test fails if the app reports a crash. */
export async function startPhone(server, user) {
  const phone = await createPhone(server, user);
  onTestFinished(() => {
    phone.stop();
    expect(phone.reportedErrors).toEqual([]);
  });
  await phone.waitForConnection();
  await waitUntil(() => getPushToken(server, user));
  return phone;
}

export async function getPushToken({database}, {sessionId}) {
  const {rows} = await database.$client.query(
    'select push_token from sessions where id = $1',
    [sessionId],
  );
  return rows[0]?.push_token;
}
