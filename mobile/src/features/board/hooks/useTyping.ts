import {useSync} from '@core/sync';
import {useEffect, useRef, useState} from 'react';

const TYPING_THROTTLE_MS = 3000;
const TYPING_EXPIRY_MS = 5000;

export function useIsOtherMemberTyping(collaborationId: string): boolean {
  const {socket, userId} = useSync();
  const [isTyping, setIsTyping] = useState(false);

  useEffect(() => {
    let expiryTimer: ReturnType<typeof setTimeout>;
    const subscriptions = [
      socket.on('board:typing', event => {
        if (event.collaborationId === collaborationId) {
          setIsTyping(true);
          clearTimeout(expiryTimer);
          expiryTimer = setTimeout(() => setIsTyping(false), TYPING_EXPIRY_MS);
        }
      }),
      socket.on('board:item', item => {
        if (
          item.collaborationId === collaborationId &&
          item.authorId !== userId
        ) {
          setIsTyping(false);
        }
      }),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      clearTimeout(expiryTimer);
    };
  }, [socket, userId, collaborationId]);

  return isTyping;
}

interface TypingEmitter {
  emitTyping: () => void;
  /** A sent message clears the other member's indicator, so the next keystroke must emit at once. */
  resetThrottle: () => void;
}

export function useTypingEmitter(collaborationId: string): TypingEmitter {
  const {socket} = useSync();
  const lastEmitTime = useRef(0);
  return {
    emitTyping() {
      if (Date.now() - lastEmitTime.current >= TYPING_THROTTLE_MS) {
        lastEmitTime.current = Date.now();
        socket.emit('board:typing', collaborationId);
      }
    },
    resetThrottle() {
      lastEmitTime.current = 0;
    },
  };
}
