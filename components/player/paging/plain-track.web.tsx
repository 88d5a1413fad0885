import { useImperativeHandle, useRef, type CSSProperties } from 'react';

import { PAGING } from '@/constants/paging';
import { LAYER } from '@/constants/theme';

import { Page } from './page';
import { pagesInReach, type TrackProps } from './track';

const EASING = `cubic-bezier(${PAGING.easing.join()})`;
// With `hidden`, a browser would scroll the frame to a card that takes the focus as it slides in.
const FRAME: CSSProperties = { position: 'absolute', inset: 0, overflow: 'clip', contain: 'strict' };
const TRACK: CSSProperties = { height: '100%', willChange: 'transform' };

/** A CSS transition runs off the main thread, where `Animated` would draw with React at every frame. */
export function PlainTrack({ ref, stage, count, index, reach }: TrackProps) {
  const track = useRef<HTMLDivElement>(null);
  function slide(offset: number, ms: number) {
    const style = track.current?.style;
    style?.setProperty('transition', ms > 0 ? `transform ${ms}ms ${EASING}` : 'none');
    style?.setProperty('transform', `translateX(${offset}px)`);
  }
  useImperativeHandle(ref, () => ({ slide, follow: (offset) => slide(offset, 0) }));

  const { left, width, height } = stage.page;
  return (
    <div style={FRAME}>
      <div ref={track} style={TRACK}>
        {pagesInReach({ count, index, reach }).map((page) => (
          <div
            key={page}
            style={{
              position: 'absolute',
              left: left + page * width,
              width,
              height,
              zIndex: page === index ? LAYER.magnified : 0,
            }}
          >
            <Page index={page} />
          </div>
        ))}
      </div>
    </div>
  );
}
