// Each action takes one actor: a phone, its board, and `sends`, the record of what its user typed.
import {
  deleteItem,
  editItem,
  loadOlderItems,
  openBoard,
  selectQueueEntries,
} from '@core/sync';
import {setTimeout as sleep} from 'node:timers/promises';

const IDLE_TIME_MS = 300;

function chooseUndeletedSend({sends}, itemIndex) {
  const candidates = sends.filter(send => send.text !== null);
  return candidates[itemIndex % candidates.length];
}

export function showBoard({phone, board}) {
  phone.runtime.store.dispatch(openBoard(board.id));
}

async function relaunchApp(actor) {
  await actor.phone.launchApp();
  if (actor.isBoardOpen) {
    showBoard(actor);
  }
}

export const USER_ACTIONS = {
  async sendText({phone, board, sends, name}) {
    const text = `${name} ${sends.length}`;
    const send = {text};
    const unsubscribe = phone.runtime.store.subscribe(() => {
      send.itemId ??= phone
        .select(selectQueueEntries)
        .find(entry => entry.content?.text === text)?.itemId;
    });
    await phone.sendTexts(board, text);
    unsubscribe();
    sends.push(send);
  },

  async editItem(actor, {itemIndex}) {
    const send = chooseUndeletedSend(actor, itemIndex);
    if (send) {
      send.text += '+';
      await editItem(
        actor.phone.sync,
        {collaborationId: actor.board.id, itemId: send.itemId},
        send.text,
      );
    }
  },

  async deleteItem(actor, {itemIndex}) {
    const send = chooseUndeletedSend(actor, itemIndex);
    if (send) {
      send.text = null;
      await deleteItem(actor.phone.sync, {
        collaborationId: actor.board.id,
        itemId: send.itemId,
      });
    }
  },

  pageBack({phone: {sync}, board}) {
    loadOlderItems(sync, board.id, 20).catch(sync.reportError);
  },

  readBoard: ({phone, board}) => phone.readBoard(board),

  toggleBoard(actor) {
    actor.isBoardOpen = !actor.isBoardOpen;
    return actor.isBoardOpen
      ? showBoard(actor)
      : actor.phone.closeBoard(actor.board);
  },

  toggleForeground: ({phone: {device}}) =>
    device.lifecycle.setActive(!device.lifecycle.isActive()),

  restoreNetwork: ({phone}) => phone.setOnline(true),

  stayIdle: () => sleep(IDLE_TIME_MS),
};

export const PHONE_FAULTS = {
  loseNetwork: ({phone}) => phone.setOnline(false),

  resetConnections: ({phone}) => phone.proxy.resetConnections(),

  killApp(actor) {
    actor.phone.killApp();
    return relaunchApp(actor);
  },

  /** The phone then holds only the newest page, so that paging back has work to do. */
  clearCaches(actor) {
    actor.phone.killApp();
    const {values} = actor.phone.device.storage;
    [...values.keys()]
      .filter(key => key.startsWith('cache/'))
      .forEach(key => values.delete(key));
    return relaunchApp(actor);
  },
};
