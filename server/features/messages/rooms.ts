import { sql } from 'kysely';
import type { Platform } from '../../platform';
import { threadRoom, userRoom } from '../../realtime/rooms';
import type { Sockets } from '../../realtime/sockets';

/** Years of quiet threads would cost each socket memory. An older one's room is joined when it has news. */
const JOINED_AT_CONNECTION = 200;

export function joinRoomsOnConnection({ sockets, database, log }: Platform): void {
  sockets.io.on('connection', (socket) => {
    database
      .withActor(socket.data.actor, (tx) =>
        tx.finish(
          tx.db
            .selectFrom('thread_member')
            .select('thread_id')
            .where('user_id', '=', tx.user_id)
            .orderBy(sql`active_on`, 'desc')
            .limit(JOINED_AT_CONNECTION)
            .execute(),
        ),
      )
      .then((threads) => socket.join(threads.map(({ thread_id }) => threadRoom(thread_id))))
      .catch((err: unknown) => log.warn({ err }, 'thread rooms not joined'));
  });
}

/**
 * Makes a thread's room hold its members' sockets and no others. Delivery does this just before it emits,
 * so that a removal whose signal was lost cannot leave someone listening.
 */
export function seatMembers(io: Sockets['io'], thread_id: string, members: { user_id: string }[]): void {
  const room = threadRoom(thread_id);
  const people = members.map(({ user_id }) => userRoom(user_id));
  io.in(room).except(people).socketsLeave(room);
  // Socket.IO takes an empty list of rooms to mean everyone.
  if (people.length > 0) io.in(people).except(room).socketsJoin(room);
}
