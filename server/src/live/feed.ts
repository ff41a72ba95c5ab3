import type { FastifyInstance, FastifyReply } from 'fastify';

import { dateIn } from '../../../core/helpers/calendar.helper';
import { HEARTBEAT_MS } from '../../../core/limits';
import type { Session } from '../accounts/sessions';
import type { Backing } from '../backing';

import { EventStream, STREAM_HEADERS } from './eventStream';
import { streamCap } from './streamCap';

/** How far a viewer has been told: the owner's revision, and the owner's date. */
type Mark = { revision: number; today: string | null };

export type Viewer = {
  session: Session;
  mark: Mark;
  stream: EventStream;
};

export type News = { mark: Mark; event: Buffer };

/** Reads an account for its viewers. One who gets no news has lost access. */
export type NewsSource = (
  ownerId: string,
  viewers: Viewer[],
) => Promise<(viewer: Viewer) => News | null>;

type Room = { viewers: Set<Viewer>; isStale: boolean; isReading: boolean };

function isSameMark(a: Mark, b: Mark): boolean {
  return a.revision === b.revision && a.today === b.today;
}

/**
 * This process's open streams of one kind, by the account they watch. Nothing
 * is queued: a stream gets the account as it stands, whenever it has room.
 */
export class Feed {
  private readonly rooms = new Map<string, Room>();
  private readonly admit = streamCap();

  constructor(
    private readonly app: FastifyInstance,
    private readonly backing: Backing,
    private readonly source: NewsSource,
  ) {
    backing.signals
      .on('changed', ownerId => this.wake(ownerId))
      .on('signedOut', userId => this.wakeAllOf(userId))
      .on('missed', () => this.catchUp());
    const heartbeat = setInterval(() => this.catchUp(), HEARTBEAT_MS);
    app.addHook('preClose', async () => {
      clearInterval(heartbeat);
      this.rooms.forEach(room => this.dismissAll(room));
    });
  }

  /** Answers with a stream, whose first event follows at once. */
  open(reply: FastifyReply, ownerId: string, since = 0): FastifyReply {
    this.admit(reply);
    const room = this.rooms.get(ownerId) ?? {
      viewers: new Set(),
      isStale: false,
      isReading: false,
    };
    const stream = new EventStream(() => this.wake(ownerId));
    const mark = { revision: since, today: null };
    const viewer = { session: reply.request.session, mark, stream };
    this.rooms.set(ownerId, room);
    room.viewers.add(viewer);
    stream.once('close', () => {
      room.viewers.delete(viewer);
      if (this.rooms.get(ownerId)?.viewers.size === 0)
        this.rooms.delete(ownerId);
    });
    this.wake(ownerId);
    return reply.headers(STREAM_HEADERS).send(stream);
  }

  /** One read of an account at a time; signals that come meanwhile share the next. */
  private async wake(ownerId: string): Promise<void> {
    const room = this.rooms.get(ownerId);
    if (!room) return;
    room.isStale = true;
    if (room.isReading) return;

    room.isReading = true;
    try {
      while (room.isStale) {
        room.isStale = false;
        await this.tell(ownerId, room);
      }
    } catch (error) {
      this.giveUp([room], error);
    }
    room.isReading = false;
  }

  private async tell(ownerId: string, room: Room): Promise<void> {
    const viewers = [...room.viewers];
    const newsFor = await this.source(ownerId, viewers);
    // Asked after the read, so that nothing written after a sign-out can follow it out.
    const isSignedIn = await this.signedInAmong(viewers);

    for (const viewer of viewers.filter(still => room.viewers.has(still))) {
      const news = newsFor(viewer);
      if (!isSignedIn(viewer)) this.dismiss(room, viewer, 401);
      else if (!news) this.dismiss(room, viewer, 403);
      else if (!viewer.stream.isFull && !isSameMark(viewer.mark, news.mark)) {
        viewer.mark = news.mark;
        viewer.stream.send(news.event);
      }
    }
  }

  private wakeAllOf(userId: string): void {
    for (const [ownerId, { viewers }] of this.rooms) {
      const users = [...viewers].map(viewer => viewer.session.userId);
      if ([ownerId, ...users].includes(userId)) this.wake(ownerId);
    }
  }

  /** One look at all streams: finds midnight, and whatever a lost signal would have brought. */
  private async catchUp(): Promise<void> {
    if (this.rooms.size === 0) return;
    const rooms = new Map(this.rooms);
    try {
      const heads = await this.backing.syncStore.heads([...rooms.keys()]);
      const isSignedIn = await this.signedInAmong(
        [...rooms.values()].flatMap(room => [...room.viewers]),
      );
      const marks = new Map(
        heads.map(({ ownerId, revision, timeZone }) => [
          ownerId,
          { revision, today: dateIn(timeZone, this.backing.now()) },
        ]),
      );
      for (const [ownerId, { viewers }] of rooms) {
        const mark = marks.get(ownerId);
        const isCurrent = [...viewers].every(
          viewer => mark && isSameMark(viewer.mark, mark) && isSignedIn(viewer),
        );
        if (!isCurrent) this.wake(ownerId);
      }
    } catch (error) {
      this.giveUp([...rooms.values()], error);
    }
  }

  private async signedInAmong(
    viewers: Viewer[],
  ): Promise<(viewer: Viewer) => boolean> {
    const sessions = viewers.map(viewer => viewer.session);
    const open = new Set(await this.backing.stillOpen(sessions));
    return viewer => open.has(viewer.session);
  }

  /** A stream that went on pinging would pass for live. Closed, its device polls and comes back. */
  private giveUp(rooms: Room[], err: unknown): void {
    this.app.log.error(
      { err },
      'Closing streams that could not be kept current',
    );
    rooms.forEach(room => this.dismissAll(room));
  }

  private dismissAll(room: Room): void {
    room.viewers.forEach(viewer => this.dismiss(room, viewer));
  }

  private dismiss(room: Room, viewer: Viewer, status?: 401 | 403): void {
    room.viewers.delete(viewer);
    viewer.stream.finish(status);
  }
}
