import { toInstant } from '@turnlark/rules/time';
import { hydrate, render } from 'preact';
import { followRoom } from '../live/protocol';
import { RoomPage, roomTitle, type Freshness, type RoomPageProps } from '../room/RoomPage';
import { connect } from '../browser/connect';

const root = document.getElementById('page') as HTMLElement;
const start = JSON.parse(root.dataset.start ?? '') as { token: string; props: RoomPageProps };
const clockErrorMs = Date.now() - Date.parse(start.props.freshness.updatedAt);
let props = start.props;

function show(change: Partial<RoomPageProps>): void {
  props = { ...props, ...change };
  document.title = roomTitle(props);
  render(<RoomPage {...props} />, root);
}

function liveNow(): Freshness {
  return { connection: 'live', updatedAt: toInstant(Date.now() - clockErrorMs) };
}

function showReconnecting(): void {
  show({ freshness: { ...props.freshness, connection: 'reconnecting' } });
}

hydrate(<RoomPage {...props} />, root);

const socket = connect(start.token);
followRoom(socket, (state) => show({ state, freshness: liveNow() }));
socket.on('disconnect', showReconnecting);
socket.on('connect_error', showReconnecting);
// A ping shows that a quiet line is still up to date.
socket.io.on('ping', () => {
  if (props.freshness.connection === 'live') show({ freshness: liveNow() });
});
