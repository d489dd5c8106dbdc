import { useServices } from '@/lib/services/services';

/** Returns a function that opens a web page, or shows its address if that fails. */
export function useOpenUrl(): (url: string) => void {
  const { dialogs, systemLinks } = useServices();
  return (url) => {
    systemLinks.openUrl(url).catch(() => {
      dialogs.alert('Couldn’t open the page', `Visit ${url} in your browser.`);
    });
  };
}
