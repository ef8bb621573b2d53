import type { WebSocket } from 'ws';

import type { SocketEvent } from '../contract/socket-protocol.ts';
import type { Session } from '../models/session.ts';

/** Close codes of RFC 6455 and its registry. */
export const CLOSE_CODES = { policyViolation: 1008, tryAgainLater: 1013 };

export interface Subscriber {
  socket: WebSocket;
  /** With `user` loaded. A database trigger disconnects the socket when that user's access changes. */
  session: Session;
}

/** The authenticated sockets of this process. */
export class SubscriberRegistry {
  private readonly subscribersByUserId = new Map<string, Set<Subscriber>>();

  /** Keeps the subscriber until its socket closes. */
  addSubscriber(subscriber: Subscriber): void {
    const { userId } = subscriber.session;
    const subscribers = this.subscribersByUserId.get(userId) ?? new Set();
    this.subscribersByUserId.set(userId, subscribers.add(subscriber));

    subscriber.socket.once('close', () => {
      subscribers.delete(subscriber);
      if (subscribers.size === 0) {
        this.subscribersByUserId.delete(userId);
      }
    });
  }

  getUserSubscribers(userId: string): Subscriber[] {
    return [...(this.subscribersByUserId.get(userId) ?? [])];
  }

  getAllSubscribers(): Subscriber[] {
    return [...this.subscribersByUserId.values()].flatMap((subscribers) => [...subscribers]);
  }
}

export function sendEvent(subscribers: Subscriber[], event: SocketEvent<object>): void {
  const json = JSON.stringify(event);
  subscribers.forEach(({ socket }) => socket.send(json));
}

export function closeSockets(subscribers: Subscriber[], closeCode: number): void {
  subscribers.forEach(({ socket }) => socket.close(closeCode));
}
