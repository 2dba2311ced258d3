import { toInstant } from '@turnlark/rules/time';
import { hydrate, render } from 'preact';
import { DisplayPage, displayTitle, type DisplayPageProps } from '../DisplayPage';
import { followBoard } from '../followBoard';
import type { DisplayState } from '../protocol';

const TICK_MS = 1_000;

const root = document.getElementById('page') as HTMLElement;
const start = JSON.parse(root.dataset.start ?? '') as { token: string; props: DisplayPageProps };
let props = start.props;
let clockErrorMs = props.state ? Date.now() - Date.parse(props.state.now) : 0;

function show(change: Partial<DisplayPageProps>): void {
  props = { ...props, ...change };
  document.title = displayTitle(props);
  render(<DisplayPage {...props} />, root);
}

hydrate(<DisplayPage {...props} />, root);

followBoard(start.token, {
  onNews(news) {
    if (news.now) clockErrorMs = Date.now() - Date.parse(news.now);
    // The first news is a whole snapshot.
    show({ state: { ...props.state, ...news } as DisplayState, isStale: false });
  },
  onStale: () => show({ isStale: true }),
  onUnknownLink: () => location.reload(),
});

setInterval(() => {
  if (props.state) show({ state: { ...props.state, now: toInstant(Date.now() - clockErrorMs) } });
}, TICK_MS);
