import { Fragment, useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { ThreadListProps } from './ThreadList';

// A reversed column scrolls from its end, so older messages can be added above without moving the view.
const SCROLLER = { flex: 1, display: 'flex', flexDirection: 'column-reverse', overflowY: 'auto' } as const;

/** An inverted list is newest first in the page, and a screen reader or a selection would meet it that way. */
export function ThreadList({ ref, label, lines, draw, top, onTopReached }: ThreadListProps): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  const ceiling = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({ showNewest: () => scroller.current?.scrollTo({ top: 0 }) }));

  const reachTop = useEffectEvent(onTopReached);
  // Watched afresh as lines are added, since a tall window may still show the top.
  useEffect(() => {
    const watcher = new IntersectionObserver((changes) => changes.at(-1)?.isIntersecting && reachTop(), {
      root: scroller.current,
      rootMargin: '100%',
    });
    if (ceiling.current) watcher.observe(ceiling.current);
    return () => watcher.disconnect();
  }, [lines.length]);

  return (
    <div ref={scroller} role="log" aria-label={label} tabIndex={0} style={SCROLLER}>
      <div>
        <div ref={ceiling} style={{ overflowAnchor: 'none' }}>
          {top}
        </div>
        {[...lines].reverse().map((line) => (
          <Fragment key={line.key}>{draw(line)}</Fragment>
        ))}
      </div>
    </div>
  );
}
