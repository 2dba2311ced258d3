import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';

/** Scrolling back this far from the thread's end leaves the conversation. */
const LEAVING_DISTANCE = 40;

interface ThreadScroll {
  scroller: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For whatever comes after the thread. */
  onFootLayout(event: LayoutChangeEvent): void;
  follow(): void;
}

/** Keeps the newest text in view on a page that scrolls as a whole, while the host is conversing. */
export function useThreadScroll(followsAtFirst: boolean): ThreadScroll {
  const ref = useRef<ScrollView>(null);
  const heights = useRef({ content: 0, window: 0, foot: 0 });
  const offset = useRef(0);
  const isFollowing = useRef(followsAtFirst);

  function threadEnd(): number {
    const { content, window, foot } = heights.current;
    return Math.max(0, content - foot - window);
  }

  function follow(): void {
    isFollowing.current = true;
    ref.current?.scrollTo({ y: threadEnd(), animated: false });
  }

  function measure(part: 'content' | 'window' | 'foot', height: number): void {
    heights.current[part] = height;
    if (isFollowing.current) follow();
  }

  return {
    follow,
    onFootLayout: ({ nativeEvent }) => measure('foot', nativeEvent.layout.height),
    scroller: {
      ref,
      scrollEventThrottle: 100,
      onLayout: ({ nativeEvent }) => measure('window', nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => measure('content', height),
      onScroll: ({ nativeEvent: { contentOffset } }) => {
        if (contentOffset.y < Math.min(offset.current, threadEnd() - LEAVING_DISTANCE))
          isFollowing.current = false;
        offset.current = contentOffset.y;
      },
    },
  };
}
