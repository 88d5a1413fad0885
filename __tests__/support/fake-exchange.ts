import type { ExchangeServices } from '@/services/interfaces/exchange';

export function createFakeExchange() {
  const shared: { fileName: string; contents: string }[] = [];
  const share = async (fileName: string, contents: string) => void shared.push({ fileName, contents });
  const services: ExchangeServices = { sharing: { shareText: share, shareImage: share } };
  return { services, shared };
}
