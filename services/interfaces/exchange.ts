export interface Sharing {
  shareText(fileName: string, text: string): Promise<void>;
  shareImage(fileName: string, pngBase64: string): Promise<void>;
}

export interface ExchangeServices {
  sharing: Sharing;
}
