import { Linking } from 'react-native';

import { useToast } from '../components/ui';
import { useServices } from '../context/ServicesContext';

/** Returns a function that opens `url`, or shows `fallbackMessage` when no app handles it. */
export function useExternalLink(url: string, fallbackMessage: string): () => void {
  const showToast = useToast();
  return () => {
    Linking.openURL(url).catch(() => showToast({ tone: 'neutral', message: fallbackMessage }));
  };
}

export function useSupportEmail(subject: string): { address: string; composeEmail: () => void } {
  const address = useServices().supportEmail;
  const composeEmail = useExternalLink(
    `mailto:${address}?subject=${encodeURIComponent(subject)}`,
    `Write to ${address} from any email app.`,
  );
  return { address, composeEmail };
}
