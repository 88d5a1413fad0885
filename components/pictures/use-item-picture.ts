import { useApp } from '@/hooks/use-app';
import { useDraft } from '@/hooks/use-draft';
import { imageIn } from '@/rules/drafts/items';

/** The picture of one item of the open draft, and the ways in which a sheet gives it another. */
export function useItemPicture(itemId: string) {
  const { drafts, overlays, state } = useApp();
  return {
    imageId: useDraft(({ now }) => imageIn(now.story, itemId)) ?? null,

    pick(imageId: string | null) {
      drafts.set(itemId, { imageId });
      overlays.closeSheet();
    },

    /** A large photo takes seconds, in which its sheet may have given way to another. */
    async closeOnceAdded(adding: Promise<boolean>) {
      const { sheet } = state.getState();
      if ((await adding) && state.getState().sheet === sheet) overlays.closeSheet();
    },
  };
}
