import { CellFace } from '@/components/cell/cell-face';
import { CARD_COLORS } from '@/constants/theme';

export function PictureTile({
  imageId,
  label = '',
  side,
}: {
  imageId: string;
  label?: string;
  side: number;
}) {
  const face = { label, fallback: '?', imageId, bgColor: CARD_COLORS.white, isCore: false, hasLink: false };
  return <CellFace face={face} width={side} height={side} />;
}
