import { toInstant } from '@turnlark/rules/time';
import { hydrate, render } from 'preact';
import { chime, vibrate } from '../browser/alarm';
import { connect } from '../browser/connect';
import { followRoom } from '../live/protocol';
import { SAFE_CHOICE_ID } from '../room/CancelPlace';
import { RoomPage, roomTitle, type Freshness, type RoomPageProps } from '../room/RoomPage';
import type { RoomState } from '../room/state';

const root = document.getElementById('page') as HTMLElement;
const start = JSON.parse(root.dataset.start ?? '') as { token: string; props: RoomPageProps };
const clockErrorMs = Date.now() - Date.parse(start.props.freshness.updatedAt);
let props: RoomPageProps = { ...start.props, toggleAsking };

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

function toggleAsking(): void {
  show({ askToCancel: !props.askToCancel });
  document.getElementById(SAFE_CHOICE_ID)?.focus();
}

function setRinging(on: boolean): void {
  show({ ringer: { on, toggle: () => setRinging(!on) } });
  if (on) chime(1);
}

function showState(state: RoomState): void {
  const justCalled = state.entry.stage === 'notified' && props.state.entry.stage !== 'notified';
  show({ state, freshness: liveNow() });
  if (!justCalled) return;
  scrollTo(0, 0);
  vibrate();
  if (props.ringer?.on) chime(3);
}

hydrate(<RoomPage {...props} />, root);
setRinging(false);

const socket = connect(start.token);
followRoom(socket, showState);
socket.on('disconnect', showReconnecting);
socket.on('connect_error', showReconnecting);
// A ping shows that a quiet line is still up to date.
socket.io.on('ping', () => {
  if (props.freshness.connection === 'live') show({ freshness: liveNow() });
});
