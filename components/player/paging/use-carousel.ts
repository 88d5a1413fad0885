import { useEffect, useState, type ComponentType } from 'react';

import { usePresses } from '@/components/ui/presses/use-press-target';
import { PAGING } from '@/constants/paging';
import { useApp } from '@/hooks/use-app';
import { isCovered, isScanning, type AppState } from '@/store/app-state';
import { createTimer } from '@/store/timer';

import { usePlayerLayout, type PlayerLayout } from '../player-layout';
import type { TrackProps } from './track';

interface Handover extends Pick<PlayerLayout, 'stage' | 'screens'> {
  Track: ComponentType<TrackProps>;
}

const loadCarousel = () => import('./carousel-track').catch(() => null);

const isQuiet = (now: AppState) =>
  now.messageSince === null && !now.editing && !isScanning(now) && !isCovered(now);

/**
 * Swipe's carousel, once it has taken over from the plain track. Loading and mounting it would stall a press,
 * so both wait until a cell has been said and the app has come to rest. It also draws the cards anew, which
 * would cost a screen reader its place, so it comes only for someone whose finger has been on the pages.
 */
export function useCarousel(wasTouched: () => boolean): Handover | null {
  const { state, services } = useApp();
  const { tracker } = usePresses();
  const { view, stage, screens } = usePlayerLayout();
  const [handover, setHandover] = useState<Handover | null>(null);
  const suits = view.story.style === 'swipe' && !stage.arrows;
  // Given other pages or another size, the carousel would move by itself.
  const hasTakenOver = handover?.stage === stage && handover.screens === screens;

  useEffect(() => {
    if (!suits || hasTakenOver) return;
    const timer = createTimer(services.clock);
    const isAtRest = () => !timer.isRunning() && tracker.isIdle() && isQuiet(state.getState());
    let hasSpoken = false;

    async function handOver() {
      const carousel = wasTouched() && isAtRest() && (await loadCarousel());
      if (carousel && isAtRest()) setHandover({ Track: carousel.CarouselTrack, stage, screens });
    }

    const unsubscribe = state.subscribe(({ player }) => {
      if (player?.speakingCellId && !player.leadingIn) hasSpoken = true;
      if (hasSpoken) timer.start(PAGING.restMs, handOver);
    });
    return () => {
      unsubscribe();
      timer.stop();
    };
  }, [suits, hasTakenOver, state, services, tracker, wasTouched, stage, screens]);

  return hasTakenOver ? handover : null;
}
