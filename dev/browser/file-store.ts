import type { FileStore } from '@/lib/services/file-store';

/** Keeps files in Cache Storage, which has no 5 MB limit as localStorage does. */
export async function openBrowserFileStore(): Promise<FileStore> {
  const cache = await caches.open('tidemark-files');
  return {
    readText: async (path) => (await (await cache.match(`/${path}`))?.text()) ?? null,
    writeText: (path, text) => cache.put(`/${path}`, new Response(text)),
    async remove(path) {
      await cache.delete(`/${path}`);
    },
    async listNames(directory) {
      const prefix = `/${directory}/`;
      return (await cache.keys())
        .map(({ url }) => decodeURI(new URL(url).pathname))
        .filter((path) => path.startsWith(prefix))
        .map((path) => path.slice(prefix.length))
        .filter((name) => !name.includes('/'));
    },
  };
}
