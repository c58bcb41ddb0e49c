import { useOpenUrl } from './use-open-url';

/** Opens a book's public-domain text in the in-app browser. Undefined for a book with none. */
export function useGutenbergAction(
  gutenbergId: number | undefined,
): { label: string; onPress: () => void } | undefined {
  const openUrl = useOpenUrl();
  if (gutenbergId === undefined) return undefined;
  return {
    label: 'Read on Project Gutenberg',
    onPress: () => openUrl(`https://www.gutenberg.org/ebooks/${gutenbergId}.html.images`),
  };
}
