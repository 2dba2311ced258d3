import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { listen } from './listen';

interface Post {
  path: string;
  body: Record<string, string>;
}

/** Accepts every post, as a text gateway or a webhook receiver, unless it is made to hang. */
export async function startReceiver() {
  const posts: Post[] = [];
  const unanswered = new Map<Post, () => void>();
  let hangs = false;

  const { address, close } = await listen(
    createServer(async (request, response) => {
      const body = await json(request).catch(() => undefined);
      if (!body) return;
      const post = { path: request.url, body } as Post;
      const answer = () =>
        void response.end(JSON.stringify({ providerId: randomUUID(), status: 'sent' }));
      posts.push(post);
      if (hangs) unanswered.set(post, answer);
      else answer();
    }),
  );

  return {
    url: `http://${address}`,
    posts,
    close,
    unanswered: () => [...unanswered.keys()],
    hang: () => void (hangs = true),
    resume() {
      hangs = false;
      for (const answer of unanswered.values()) answer();
      unanswered.clear();
    },
  };
}
