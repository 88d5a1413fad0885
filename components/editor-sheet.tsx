import { useEffect } from 'react';

import { useApp, useAppState } from '@/hooks/use-app';
import { liveStory } from '@/rules/story/story';
import type { Sheet } from '@/types/overlay';

import { DraftSheetHost } from './editor/draft-sheet-host';
import { TransferDialog } from './exchange/transfer-dialog';
import { MoveSheet } from './home-grid/move-sheet';
import { RenameDialog } from './home-grid/rename-dialog';
import { SlotMenu } from './home-grid/slot-menu';
import { CellOrderSheet } from './pages/cell-order-sheet';
import { LinkSheet } from './pages/link-sheet';
import { PlanSheet } from './plans/plan-sheet';
import { ShareSheet } from './sharing/share-sheet';
import { VisibilitySheet } from './visibility/visibility-sheet';

export function EditorSheet({ sheet }: { sheet: Exclude<Sheet, { kind: 'unlock' | 'change-code' }> }) {
  if (sheet.kind === 'transfer') return <TransferDialog />;
  if ('storyId' in sheet) return <StorySheet sheet={sheet} />;
  return <DraftSheetHost sheet={sheet} />;
}

function StorySheet({ sheet }: { sheet: Extract<Sheet, { storyId: string }> }) {
  const { overlays } = useApp();
  const story = useAppState(({ stories }) => liveStory(stories, sheet.storyId));
  const isGone = !story;
  useEffect(() => {
    if (isGone) overlays.closeSheet();
  }, [isGone, overlays]);
  if (!story) return null;

  switch (sheet.kind) {
    case 'slot-menu':
      return <SlotMenu story={story} />;
    case 'rename':
      return <RenameDialog story={story} />;
    case 'plan':
      return <PlanSheet story={story} />;
    case 'move':
      return <MoveSheet story={story} />;
    case 'visibility':
      return <VisibilitySheet story={story} cellId={sheet.cellId} />;
    case 'cell-order':
      return <CellOrderSheet story={story} cellId={sheet.cellId} />;
    case 'link':
      return <LinkSheet story={story} request={sheet} />;
    case 'share':
      return <ShareSheet story={story} />;
  }
}
