let frame: HTMLIFrameElement | undefined;

// In a browser expo-print prints the app itself. The frame stays, since some browsers print it only later.
export function print(html: string) {
  frame?.remove();
  const own = (frame = document.createElement('iframe'));
  own.setAttribute('aria-hidden', 'true');
  own.tabIndex = -1;
  own.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  own.srcdoc = html;
  document.body.append(own);
  return new Promise((resolve) => (own.onload = resolve)).then(() => own.contentWindow?.print());
}
