/** The browser draws this itself. view-shot would redraw it word by word, and lose the text's directions. */
export async function capturePng(view: HTMLElement): Promise<string> {
  const { domToPng } = await import('modern-screenshot');
  const dataUrl = await domToPng(view, { scale: devicePixelRatio });
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}
